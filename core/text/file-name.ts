/** 4 bytes each at most, so a name stays below the 255-byte limit of file systems. */
const MAX_STEM_CODE_POINT_COUNT = 60;
const DEFAULT_STEM = 'Tarnway';

/** Control and format characters, and those that a file system or a `file://` URI treats specially. */
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\p{Cf}\p{Cs}\s/\\:*?"<>|%#^[\]{}`]+/gu;

/** Turns a user's name into a file name that is valid on every platform and cannot leave its directory. */
export function buildFileName(name: string, extension: string): string {
  const codePoints = [...name.replace(UNSAFE_CHARACTER_PATTERN, ' ').replace(/^[ .]+/, '')];
  const stem = codePoints
    .slice(0, MAX_STEM_CODE_POINT_COUNT)
    .join('')
    .replace(/[ .]+$/, '');
  return `${stem || DEFAULT_STEM}.${extension}`;
}

export function removeFileExtension(fileName: string): string {
  return fileName.replace(/\.[a-z][a-z0-9]{1,6}$/i, '');
}
