import { decodeHTMLStrict } from 'entities/decode';

/** Returns the text of an HTML fragment, with a line break after each block. */
export function convertHtmlToText(html: string): string {
  return decodeHTMLStrict(html.replace(/<(br|\/p|\/div|\/tr)\b[^<>]*>/gi, '\n').replace(/<\/?[a-z][^<>]*>/gi, ''));
}
