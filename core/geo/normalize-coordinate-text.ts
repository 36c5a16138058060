const LAT_LABEL = String.raw`"?\bLAT(?:ITUDE)?\.?"? ?[:=]? ?`;
const LON_LABEL = String.raw`"?\b(?:LONGITUDE|LONG|LON|LNG)\.?"? ?[:=]? ?`;

/** Applied in order, to upper-case text. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  // Zero-width and text-direction characters, which web pages put around coordinates.
  [/[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, ''],
  [/\s+/g, ' '],
  [/[\u2010-\u2015\u2212\uFF0D]/g, '-'],
  [/\uFF0C/g, ','],
  [/[º˚*]|DEGREES?|DEG/g, '°'],
  [/[′’‘´`ʹʼ]|MINUTES?|MIN/g, "'"],
  [/[″”“ʺ]|''|SECONDS?|SEC/g, '"'],
  [/(N)ORTH|(S)OUTH|(E)AST|(W)EST/g, '$1$2$3$4'],
  [/\b([NSEW]):/g, '$1'],
  // DMS written as 46d30m00s, and as 46-30-00N.
  [/(\d)D ?(\d\d?)M ?([\d.]{1,8})S/g, '$1:$2:$3'],
  [/(\d)-(\d\d)-([\d.]{2,8} ?[NSEW])/g, '$1:$2:$3'],
  [/^ ?(?:COORDINATES|GPS|UTM|MGRS) ?:?/, ''],
  // Wikipedia lists a position in several formats, separated by slashes.
  [/^([^/]+[NS][^/NS]+[EW]) \/ .*$/, '$1'],
  // Enclosing brackets, closing punctuation, then quotes around each number or the whole text.
  [/^[ ([{]+|[ )\]}.,;]+$/g, ''],
  [/(^|[ ,:=])"([\d.,+-]+)"/g, '$1$2'],
  [/^(["'])(.+)\1$/, '$2'],
  [new RegExp(`^${LAT_LABEL}(.+?)[ ,;|]{1,3}${LON_LABEL}(.+)$`), '$1;$2'],
  [new RegExp(`^${LON_LABEL}(.+?)[ ,;|]{1,3}${LAT_LABEL}(.+)$`), '$2;$1'],
];

/** Converts typographic symbols, unit words and labels to upper-case ASCII and `°`, with single spaces. */
export function normalizeCoordinateText(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toUpperCase(),
  );
}
