import { CoordinateError } from './coordinate-error';

const LINK_PATTERN = /\bgeo:|:\/\/|\w\.[a-z]{2,}\//i;

const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = String.raw`${NUMBER}(?:,|%2C|~|%7E)(?:\+| |%20)?${NUMBER}`;

/** A marked point comes before the center of the view. Each pattern captures the latitude, then the longitude. */
const POSITION_PATTERNS = [
  // A Google Maps link lists earlier searches first and the selected place last.
  `^.*!3d${NUMBER}!4d${NUMBER}`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate|pin)=(?:loc:)?${PAIR}(?=$|[&#(\s]|\+?\(|(?:%20)?%28)`,
  `^(?=.*[?&]mlat=${NUMBER})(?=.*[?&]mlon=${NUMBER})`,
  `/(?:place|search)/${PAIR}(?=$|[/?])`,
  // In `geo:0,0?q=address` the zeros are a placeholder.
  String.raw`\bgeo: ?(?!0,0\?q=)${PAIR}`,
  `[?&](?:ll|cp)=${PAIR}`,
  `^(?=.*[?&#]lat=${NUMBER})(?=.*[?&#](?:lon|lng)=${NUMBER})`,
  // The view of a directions link is centered on neither end of its route.
  `^(?!.*/dir/).*/@${PAIR}`,
  String.raw`[#&](?:map|marker)=[\d.]+/${NUMBER}/${NUMBER}`,
].map((source) => new RegExp(source, 'im'));

/** Returns the position in a map link or geo URI as `lat;lon`, or null if `text` contains no link. */
export function extractLinkPosition(text: string): string | null {
  if (!LINK_PATTERN.test(text)) return null;
  for (const pattern of POSITION_PATTERNS) {
    const match = pattern.exec(text);
    if (match) return `${match[1]};${match[2]}`;
  }
  throw new CoordinateError('linkWithoutPosition', 'text is a link with no known position parameter');
}
