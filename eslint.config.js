import { builtinModules } from 'node:module';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

const DEV = { regex: '^(@tarnway/dev|(\\.\\./)+dev/)', message: 'Production code must not import dev/.' };
const FRONTEND = { regex: '^(@tarnway/frontend|(\\.\\./)+frontend/)', message: 'Move shared code to core/.' };
const BACKEND = { regex: '^(@tarnway/backend|(\\.\\./)+backend/)', message: 'Move shared code to core/.' };
const NODE = { regex: `^(node:.*|${builtinModules.join('|')})$`, message: 'A phone has no Node built-in modules.' };
const PLATFORM = {
  regex: '^(react|expo|@expo|@react-na)',
  message: 'This layer runs without React and Expo. Use an interface from services/.',
};

/** Layers of frontend/, lowest first. A layer may import only itself and lower layers. */
const FRONTEND_LAYERS = [
  { directories: ['database', 'services'], restrictions: [PLATFORM] },
  { directories: ['features'], restrictions: [PLATFORM] },
  { directories: ['components', 'contexts', 'hooks'], restrictions: [] },
  { directories: ['screens'], restrictions: [] },
];

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictDirectories(directories) {
  return { regex: `^(\\.\\.?/)+(${directories.join('|')})/`, message: 'See the layer order in docs/architecture.md.' };
}

const PHONE_RESTRICTIONS = [DEV, BACKEND, NODE];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'test-results/']),
  typescriptEslint.configs.recommended,
  {
    files: ['{core,frontend,backend,dev,benchmarks}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['{frontend,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.cjs', 'dev/index.ts', 'frontend/adapters/expo-location-fix.ts', '**/*.phone.test.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },

  restrictImports(['core/**'], [DEV, FRONTEND, BACKEND, NODE, PLATFORM]),
  restrictImports(['backend/**'], [DEV, FRONTEND]),
  restrictImports(['frontend/**'], [...PHONE_RESTRICTIONS, restrictDirectories(['adapters'])]),
  FRONTEND_LAYERS.map(({ directories, restrictions }, layerIndex) => {
    const higherDirectories = FRONTEND_LAYERS.slice(layerIndex + 1).flatMap((layer) => layer.directories);
    return restrictImports(
      directories.map((directory) => `frontend/${directory}/**`),
      [
        ...PHONE_RESTRICTIONS,
        ...restrictions.map((restriction) => ({ ...restriction, allowTypeImports: true })),
        restrictDirectories([...higherDirectories, 'adapters']),
      ],
    );
  }),
  restrictImports(['frontend/index.ts', 'frontend/adapters/**'], PHONE_RESTRICTIONS),
  restrictImports(['frontend/*.config.*', 'frontend/{config-plugins,scripts}/**'], [DEV, BACKEND]),
);
