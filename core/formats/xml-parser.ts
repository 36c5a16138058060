import { decodeHTMLStrict } from 'entities/decode';
import { Parser } from 'saxen';
import { FileError } from './file-error';
import { MAX_NESTING_DEPTH } from './limits';
import { decodeTextChunks } from './text-decoding';
import type { ProgressCallback, TrackFile } from './types';

/**
 * Limits one element to about 2 MB of attributes, entities, comments and CDATA, which cost many times their size.
 * Plain text, such as a coordinate list or an embedded picture, does not count.
 */
const MAX_MARKUP_CHUNK_COUNT = 16;
/** Some writers invent a namespace prefix for each element. */
const MAX_CACHED_NAME_COUNT = 500;

const START_TAG_PATTERN = /<[\w:]+\s[^<>]{1,1000}>/g;

export type XmlAttributes = Record<string, string>;

/** Element names are in lower case and have no namespace prefix. */
export interface XmlReader {
  openElement(name: string, getAttributes: () => XmlAttributes): void;
  /** `text` is empty for an element that has child elements. */
  closeElement(name: string, parentName: string | undefined, text: string): void;
  buildFile(): TrackFile;
}

/** `name` is in lower case, and matches an attribute in any case. */
export function getAttribute(attributes: XmlAttributes, name: string): string {
  return attributes[name] ?? Object.entries(attributes).find(([key]) => key.toLowerCase() === name)?.[1] ?? '';
}

/** XML allows `lat = "1"`, but saxen drops such an attribute. */
function removeSpaceAroundEquals(xml: string): string {
  if (!xml.includes('= ') && !xml.includes(' =')) return xml;
  return xml.replace(START_TAG_PATTERN, (tag) => tag.replace(/\b\s*=\s*(?=["'])/g, '='));
}

function createNameNormalizer(): (qualifiedName: string) => string {
  const localNames = new Map<string, string>();
  return (qualifiedName) => {
    let name = localNames.get(qualifiedName);
    if (name === undefined) {
      name = qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase();
      if (localNames.size < MAX_CACHED_NAME_COUNT) localNames.set(qualifiedName, name);
    }
    return name;
  };
}

/** Streams a document through the reader that `createReader` returns for its root. DTD entities are not expanded. */
export async function parseXml(
  bytes: Uint8Array,
  createReader: (rootName: string) => XmlReader,
  onProgress: ProgressCallback,
): Promise<TrackFile> {
  const parser = new Parser();
  const normalizeName = createNameNormalizer();
  const openNames: string[] = [];
  let reader: XmlReader | undefined;
  /** Null once the current element has a child element. */
  let text: string | null = null;
  let unwrittenXml = '';
  /** Since the last start tag. */
  let markupChunkCount = 0;
  let isInputComplete = false;

  parser.on('openTag', (qualifiedName, getAttributes) => {
    const name = normalizeName(qualifiedName);
    if (openNames.push(name) > MAX_NESTING_DEPTH) throw new FileError('tooDeep', MAX_NESTING_DEPTH);
    reader ??= createReader(name);
    reader.openElement(name, getAttributes);
    text = '';
    markupChunkCount = 0;
  });
  parser.on('closeTag', () => {
    reader?.closeElement(openNames.pop() ?? '', openNames[openNames.length - 1], text ?? '');
    text = null;
  });
  parser.on('text', (value) => {
    if (text !== null) text += value.includes('&') ? decodeHTMLStrict(value) : value;
  });
  parser.on('cdata', (value) => {
    if (text !== null) text += value;
  });
  parser.on('error', (error) => {
    if (isInputComplete) throw new FileError('truncated', error.message);
    throw new FileError(reader ? 'invalidXml' : 'unknownFormat', error.message);
  });

  /** Each write ends before a `<`, because saxen misreads a tag that is split inside an attribute value. */
  function writeChunk(chunk: string): void {
    const hasMarkup = chunk.includes('<') || chunk.includes('=') || chunk.includes('&');
    if (hasMarkup && ++markupChunkCount > MAX_MARKUP_CHUNK_COUNT) throw new FileError('invalidXml', 'element too long');
    const splitIndex = chunk.lastIndexOf('<');
    if (splitIndex === -1) {
      unwrittenXml += chunk;
      return;
    }
    parser.write(removeSpaceAroundEquals(unwrittenXml + chunk.slice(0, splitIndex)));
    unwrittenXml = chunk.slice(splitIndex);
  }

  await decodeTextChunks(bytes, writeChunk, onProgress);
  isInputComplete = true;
  parser.write(unwrittenXml).end();
  if (!reader) throw new FileError('truncated', 'no root element');
  return reader.buildFile();
}
