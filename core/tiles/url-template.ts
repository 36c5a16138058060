import type { TileAddress } from './types';

const MAX_URL_TEMPLATE_LENGTH = 2000;

export type UrlTemplateProblem = 'tooLong' | 'notHttps' | 'malformed' | 'missingPlaceholder' | 'unknownPlaceholder';

const PLACEHOLDER_ALIASES: [pattern: RegExp, replacement: string][] = [
  [/\$?\{(z|zoom|level|tilematrix)\}/gi, '{z}'],
  [/\$?\{(x|col|tilecol)\}/gi, '{x}'],
  [/\$?\{(y|row|tilerow)\}/gi, '{y}'],
  // Leaflet's subdomain and pixel ratio, and JOSM's list of subdomains. The native map substitutes none of them.
  [/\{s\}/gi, 'a'],
  [/\{r\}/gi, ''],
  [/\{switch:(\w+)[\w,]*\}/gi, '$1'],
];

/** The host has no credentials, placeholders or percent-encoding, so that its text is the host that is contacted. */
const URL_PATTERN = /^(https?):\/\/([a-z0-9.-]+)(?::\d{1,5})?[/?][^\s#\\]*$/i;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

export function fillUrlTemplate(urlTemplate: string, { z, x, y }: TileAddress): string {
  return urlTemplate.replace(/\{z\}/g, `${z}`).replace(/\{x\}/g, `${x}`).replace(/\{y\}/g, `${y}`);
}

/** Converts the notations of other map tools, and an address copied from a browser, to `{z}`, `{x}` and `{y}`. */
export function normalizeUrlTemplate(text: string): string {
  const decoded = text.trim().replace(/%7B/gi, '{').replace(/%7D/gi, '}');
  const [, scheme = 'https', rest = ''] = /^(?:([a-z]+):\/\/)?([^]*)$/i.exec(decoded) ?? [];
  return PLACEHOLDER_ALIASES.reduce(
    (template, [pattern, replacement]) => template.replace(pattern, replacement),
    `${scheme.toLowerCase()}://${rest}`,
  );
}

function getHost(urlTemplate: string): string | undefined {
  return URL_PATTERN.exec(urlTemplate)?.[2]?.toLowerCase().replace(/\.$/, '');
}

/** Checks a normalized template. Phones block plain HTTP to remote hosts. */
export function findUrlTemplateProblem(urlTemplate: string): UrlTemplateProblem | null {
  if (urlTemplate.length > MAX_URL_TEMPLATE_LENGTH) return 'tooLong';
  const host = getHost(urlTemplate);
  if (!urlTemplate.startsWith('https://') && !LOOPBACK_HOSTS.includes(host ?? '')) return 'notHttps';
  if (!host) return 'malformed';
  if (/[{}]/.test(fillUrlTemplate(urlTemplate, { z: 0, x: 0, y: 0 }))) return 'unknownPlaceholder';
  return ['{z}', '{x}', '{y}'].every((name) => urlTemplate.includes(name)) ? null : 'missingPlaceholder';
}

export function isOnDomain(urlTemplate: string, domains: readonly string[]): boolean {
  return domains.some((domain) => `.${getHost(urlTemplate)}`.endsWith(`.${domain}`));
}
