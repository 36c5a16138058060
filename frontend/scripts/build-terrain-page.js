/** Bundles `terrain-page/` and maplibre-gl into one HTML asset. Metro cannot bundle maplibre-gl's worker. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

const FRONTEND_DIRECTORY = path.join(import.meta.dirname, '..');
const OUTPUT_PATH = path.join(FRONTEND_DIRECTORY, 'assets/dist/terrain-page.html');

/** Permits no network request. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; worker-src blob:; child-src blob:; img-src blob: data:; font-src data:";

async function bundleFile(fileName) {
  const { outputFiles } = await build({
    entryPoints: [path.join(FRONTEND_DIRECTORY, 'terrain-page', fileName)],
    bundle: true,
    minify: true,
    write: false,
    // A lower target would add helper functions that maplibre-gl's worker, which is made from source text, cannot reach.
    target: ['es2022', 'safari16.4'],
    loader: { '.ttf': 'dataurl' },
  });
  return outputFiles[0].text;
}

const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no, viewport-fit=cover">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>Tarnway 3D</title>
<style>${await bundleFile('page.css')}</style>
</head>
<body><div id="map"></div><script>${await bundleFile('main.ts')}</script></body>
</html>
`;

await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
await writeFile(OUTPUT_PATH, html);
