const fs = require('node:fs');
const path = require('node:path');

/** Directories of src/, highest first. A layer imports only from lower layers. */
const LAYERS = [
  ['app'],
  ['navigation'],
  ['screens'],
  ['modules'],
  ['components', 'hooks', 'storage'],
  ['helpers', 'services', 'styles', 'locales', 'assets'],
];

/** The modules that each module may import. */
const MODULE_DEPENDENCIES = {
  catalog: [],
  settings: ['catalog'],
  codes: ['settings', 'catalog'],
  voice: ['codes', 'settings', 'catalog'],
  watch: ['codes', 'settings', 'catalog'],
  debrief: ['codes', 'settings', 'catalog'],
  beds: [],
  bags: ['beds', 'settings'],
  drips: ['bags', 'beds', 'settings'],
  crrt: ['bags', 'beds', 'settings'],
  reminders: ['beds'],
};

const getSourcePath = directory => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(getSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(getSourcePath),
}));

const moduleZones = fs
  .readdirSync(path.join(__dirname, 'src/modules'))
  .map(name => ({
    target: `./src/modules/${name}`,
    from: './src/modules',
    except: [name, ...(MODULE_DEPENDENCIES[name] ?? [])],
  }));

const DEVICE_LIBRARIES = [
  'expo',
  'expo-*',
  '@notifee/*',
  '@react-native-community/datetimepicker',
  'react-native-haptic-feedback',
  'react-native-mmkv',
  'react-native-permissions',
  'react-native-share',
];

const INDEX_IMPORTS = ['date-fns', 'lucide-react-native'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import the single file: the package index inflates the bundle.',
}));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/'],
  settings: {
    'import/ignore': ['node_modules'],
    'import/resolver': {typescript: {project: './tsconfig.json'}},
  },
  rules: {
    'react/react-in-jsx-scope': 'off',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          ...moduleZones,
          {
            target: ['./src', './App.tsx', './index.js'],
            from: ['./dev', './test'],
          },
          {
            target: [...LAYERS.flat().map(getSourcePath), './App.tsx', './dev'],
            from: './src/adapters',
          },
          {
            target: './src/adapters',
            from: LAYERS.slice(0, 4).flat().map(getSourcePath),
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['src/**/*.{ts,tsx}', 'App.tsx'],
      rules: {
        'no-console': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {paths: INDEX_IMPORTS, patterns: DEVICE_LIBRARIES},
        ],
      },
    },
    {
      files: ['src/adapters/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {paths: INDEX_IMPORTS},
        ],
      },
    },
    {
      files: ['dev/**', 'test/**', '*.config.js'],
      env: {node: true, browser: true},
    },
    {files: ['test/**'], env: {jest: true}},
  ],
};
