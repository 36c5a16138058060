import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../.cache/scripts/', import.meta.url));

/** Gives bundled CommonJS dependencies the globals that an ES module lacks. */
const COMMONJS_BANNER = `
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);
const __dirname = import.meta.dirname;`;

/** Returns the output path. A bundle starts faster than tsx, which also cannot run under `--jitless`. */
export async function bundleScript(scriptUrl: URL): Promise<string> {
  const entryPath = fileURLToPath(scriptUrl);
  const outputPath = path.join(OUTPUT_DIRECTORY, `${path.parse(entryPath).name}.mjs`);
  await build({
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: ['sql.js', 'libsql'],
    banner: { js: COMMONJS_BANNER },
  });
  return outputPath;
}
