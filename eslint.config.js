import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// A feature may import only the index.js of a feature that precedes it here.
const FEATURES = [
  'auth',
  'sync',
  'household',
  'chores',
  'today',
  'progress',
  'reminders',
  'settings',
];
const TEST_FILES = ['**/*.test.{js,jsx}'];
const FIREBASE_PACKAGES = {
  regex: '^@?firebase($|[/-])',
  message: 'Import Firebase only from a services/ directory or an entry point.',
};
const OVERSIZED_PACKAGE_ROOTS = {
  regex: '^(lucide-react-native|date-fns|date-fns-tz|@expo-google-fonts/inter)$',
  message: 'Import by subpath: Metro bundles everything that the package root exports.',
};

const featureZones = FEATURES.map((feature, index) => ({
  target: `mobile-app/features/${feature}`,
  from: 'mobile-app/features',
  except: [feature, ...FEATURES.slice(0, index).map((earlier) => `${earlier}/index.js`)],
}));

const layerZones = [
  { target: ['domain', 'mobile-app', 'backend'], from: ['dev', 'test', 'bench'] },
  { target: 'domain', from: ['mobile-app', 'backend'] },
  { target: 'backend', from: 'mobile-app' },
  { target: 'mobile-app', from: 'backend' },
  { target: ['mobile-app/shared', 'mobile-app/i18n'], from: 'mobile-app/features' },
  { target: ['mobile-app/shared', 'mobile-app/features'], from: 'mobile-app/app' },
];

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'dev/.data/', 'test-results/']),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    // Despite its name this resolver checks no types; it is the one that reads `exports` maps.
    settings: {
      'import/resolver': {
        typescript: { conditionNames: ['import', 'node', 'default'], mainFields: ['main'] },
      },
    },
    rules: {
      eqeqeq: 'error',
      // Playwright reads a fixture's dependencies from its first parameter's pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/named': 'error',
      'import/default': 'error',
      'import/no-unresolved': 'error',
    },
  },
  {
    files: ['{backend,dev,test,bench}/**', '**/*.{config.js,cjs}', 'domain/**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['mobile-app/**/*.test.{js,jsx}', 'test/jest/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['{domain,mobile-app,backend}/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...layerZones, ...featureZones] },
      ],
    },
  },
  {
    files: ['mobile-app/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: restrictImports(FIREBASE_PACKAGES, OVERSIZED_PACKAGE_ROOTS),
  },
  {
    files: ['mobile-app/index.js', 'mobile-app/{shared,features/*}/services/**/*.js'],
    rules: restrictImports(OVERSIZED_PACKAGE_ROOTS),
  },
  {
    files: ['domain/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports({
        regex: '^(?!\\.|date-fns(-tz)?/)',
        message: 'The domain imports only date-fns and date-fns-tz, by subpath.',
      }),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'The domain never reads the system clock: take `now` as a parameter.',
        },
      ],
    },
  },
]);
