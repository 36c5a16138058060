import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { runExpo } from './run-expo';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY_NAME = '.cache/phone-export';
const OUTPUT_DIRECTORY = fileURLToPath(new URL(`../../frontend/${OUTPUT_DIRECTORY_NAME}`, import.meta.url));
const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(dev|backend)\/|node_modules\/(@tarnway\/dev|leaflet|maplibre-gl|sql\.js|react-native-web)\/|MaterialCommunityIcons\./;

interface ExportedFiles {
  bundle: string;
  assets: { path: string; ext: string }[];
}

function readExportedText(relativePath: string): string {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8');
}

function formatTotalSize(relativePaths: string[]): string {
  const byteCounts = relativePaths.map((relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size);
  return `${(byteCounts.reduce((sum, byteCount) => sum + byteCount, 0) / 1e6).toFixed(1)} MB`;
}

function checkProductionExport(platform: string, { bundle, assets }: ExportedFiles): void {
  const { sources } = JSON.parse(readExportedText(`${bundle}.map`)) as { sources: string[] };
  assert.ok(
    sources.some((source) => source.endsWith('frontend/index.ts')),
    `${platform} source map lacks frontend/index.ts`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  const htmlAssets = assets.filter((asset) => asset.ext === 'html').map((asset) => readExportedText(asset.path));
  assert.ok(
    htmlAssets.some((html) => html.includes('maplibregl-canvas')),
    `${platform} export lacks the 3D viewer`,
  );
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  console.log(`${platform}: bundle ${formatTotalSize([bundle])}, assets ${formatTotalSize(assetPaths)}`);
}

/** Throws if a production bundle contains dev code or lacks the 3D viewer, or if the dev entry does not bundle for a phone. */
export function checkBundles(): void {
  const exportArguments = [
    'export',
    '--output-dir',
    OUTPUT_DIRECTORY_NAME,
    ...PLATFORMS.flatMap((name) => ['--platform', name]),
  ];
  // React Native ships no Hermes compiler for Linux on Arm.
  const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo('frontend', [...exportArguments, ...bytecodeArguments, '--source-maps']);
  const { fileMetadata } = JSON.parse(readExportedText('metadata.json'));
  for (const platform of PLATFORMS) checkProductionExport(platform, fileMetadata[platform]);

  runExpo('dev', [...exportArguments, '--no-bytecode', '--no-minify']);
}
