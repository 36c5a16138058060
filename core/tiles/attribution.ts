import { decodeHTML } from 'entities';

/** MBTiles metadata gives the attribution as HTML. The result is only ever displayed as plain text. */
export function convertAttributionToText(html: string): string {
  return decodeHTML(html.replace(/<[^<>]*>/g, '')).replace(/\s+/g, ' ');
}
