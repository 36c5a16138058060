import type { ExpoConfig } from 'expo/config';

type AndroidConfig = Required<NonNullable<ExpoConfig['android']>>;
type IosConfig = Required<NonNullable<ExpoConfig['ios']>>;

/** iOS declares none of these types itself. The identifiers are the ones that other apps use. */
const DOCUMENT_TYPES = [
  { name: 'GPX', identifier: 'com.topografix.gpx', parent: 'public.xml', mimeType: 'application/gpx+xml' },
  { name: 'TCX', identifier: 'com.garmin.tcx', parent: 'public.xml', mimeType: 'application/vnd.garmin.tcx+xml' },
  { name: 'FIT', identifier: 'com.garmin.fit', parent: 'public.data', mimeType: 'application/vnd.ant.fit' },
  {
    name: 'KML',
    identifier: 'com.google.earth.kml',
    parent: 'public.xml',
    mimeType: 'application/vnd.google-earth.kml+xml',
  },
  {
    name: 'KMZ',
    identifier: 'com.google.earth.kmz',
    parent: 'public.data',
    mimeType: 'application/vnd.google-earth.kmz',
  },
  { name: 'GeoJSON', identifier: 'public.geojson', parent: 'public.json', mimeType: 'application/geo+json' },
];

/** Mail and chat apps send route files with these types, under a `content://` URI that has no file extension. */
const GENERIC_MIME_TYPES = [
  'application/octet-stream',
  'application/gpx',
  'application/xml',
  'text/xml',
  'application/json',
];

export const ANDROID_INTENT_FILTERS: AndroidConfig['intentFilters'] = [
  {
    action: 'VIEW',
    category: ['DEFAULT', 'BROWSABLE'],
    data: [...DOCUMENT_TYPES.map(({ mimeType }) => mimeType), ...GENERIC_MIME_TYPES].map((mimeType) => ({
      scheme: 'content',
      mimeType,
    })),
  },
];

export const IOS_DOCUMENT_INFO_PLIST: IosConfig['infoPlist'] = {
  // iOS then hands over a copy, which needs no security-scoped access.
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: DOCUMENT_TYPES.map(({ name, identifier }) => ({
    CFBundleTypeName: name,
    CFBundleTypeRole: 'Viewer',
    LSHandlerRank: 'Alternate',
    LSItemContentTypes: [identifier],
  })),
  UTImportedTypeDeclarations: DOCUMENT_TYPES.map(({ name, identifier, parent, mimeType }) => ({
    UTTypeIdentifier: identifier,
    UTTypeDescription: name,
    UTTypeConformsTo: [parent],
    UTTypeTagSpecification: { 'public.filename-extension': [name.toLowerCase()], 'public.mime-type': [mimeType] },
  })),
};
