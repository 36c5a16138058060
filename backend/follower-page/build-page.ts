import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { escape, once } from 'es-toolkit';
import { build } from 'esbuild';
import type { TileOptions } from './tile-options';

const CLIENT_DIRECTORY = fileURLToPath(new URL('client/', import.meta.url));
const ASSET_URL_PATH = '/assets';

const CONTENT_TYPES: Record<string, string> = {
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css; charset=utf-8',
  '.svg': 'image/svg+xml',
  '.woff2': 'font/woff2',
};

interface Asset {
  /** The file name without its content hash, as `page.html` refers to it. */
  name: string;
  urlPath: string;
  contentType: string;
  content: Uint8Array;
}

const bundleAssets = once(async (): Promise<Asset[]> => {
  const { outputFiles } = await build({
    absWorkingDir: CLIENT_DIRECTORY,
    entryPoints: ['main.ts', 'styles.css', 'brand-mark.svg', 'landscape.svg'],
    entryNames: '[name].[hash]',
    assetNames: '[name].[hash]',
    loader: { '.svg': 'copy', '.woff2': 'file', '.woff': 'empty', '.png': 'empty' },
    target: ['chrome90', 'firefox90', 'safari15'],
    outdir: 'assets',
    bundle: true,
    minify: true,
    write: false,
  });
  return outputFiles.map((file) => {
    const { base, name, ext } = path.parse(file.path);
    return {
      name: path.parse(name).name + ext,
      urlPath: `${ASSET_URL_PATH}/${base}`,
      contentType: CONTENT_TYPES[ext] ?? 'application/octet-stream',
      content: file.contents,
    };
  });
});

function fillTemplate(template: string, values: Record<string, string>): string {
  return template.replace(/{{(.+?)}}/g, (_placeholder, name: string) => {
    const value = values[name];
    if (value === undefined) throw new Error(`page.html has the unknown placeholder ${name}`);
    return escape(value);
  });
}

/** Bundles the page in memory at start-up, so that the server has no build step. */
export async function buildFollowerPage(tiles: TileOptions): Promise<{ html: string; assets: Asset[] }> {
  const assets = await bundleAssets();
  const html = fillTemplate(await readFile(path.join(CLIENT_DIRECTORY, 'page.html'), 'utf8'), {
    ...Object.fromEntries(assets.map(({ name, urlPath }) => [name, urlPath])),
    tileUrlTemplate: tiles.urlTemplate,
    tileAttribution: tiles.attribution,
    tileMaxZoom: String(tiles.maxZoom),
  });
  return { html, assets };
}
