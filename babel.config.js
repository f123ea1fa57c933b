const {compilerOptions} = require('./tsconfig.json');

// tsconfig.json is the only definition of the path aliases.
const alias = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([pattern, [target]]) => [
    pattern.replace('/*', ''),
    target.replace('/*', ''),
  ]),
);

module.exports = {
  presets: [
    [
      'babel-preset-expo',
      {
        jsxImportSource: 'nativewind',
        // Expo's default for Hermes. React Native's CLI does not name the engine,
        // so the preset would otherwise compile classes and async functions away.
        native: {unstable_transformProfile: 'hermes-stable'},
      },
    ],
    'nativewind/babel',
  ],
  plugins: [['module-resolver', {alias}]],
  env: {production: {plugins: ['react-native-paper/babel']}},
};
