import { decodeHTML } from 'entities';

/** MBTiles metadata gives the attribution as HTML. The result is only ever displayed as plain text. */
export function convertHtmlToText(html: string): string {
  return decodeHTML(html.replace(/<[^<>]*>/g, '')).replace(/\s+/g, ' ');
}
