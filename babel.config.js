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
    ['babel-preset-expo', {jsxImportSource: 'nativewind'}],
    'nativewind/babel',
  ],
  plugins: [['module-resolver', {alias}]],
  env: {production: {plugins: ['react-native-paper/babel']}},
};
