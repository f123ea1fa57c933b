// Builds both release bundles as the native builds do, and checks their content and size.
const assert = require('node:assert');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {PROJECT_ROOT} = require('./nativeFiles');

const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_MB = 7;
const FORBIDDEN_DIRECTORIES = ['dev', 'test'];

const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runCommand(command, args) {
  execFileSync(command, args, {cwd: PROJECT_ROOT, stdio: 'inherit'});
}

/** Returns paths relative to the project root. Metro writes them with either root. */
function readSourcePaths(sourceMapPath) {
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source =>
    source.replace(PROJECT_ROOT, '').replace(/^\//, ''),
  );
}

function checkBundle(platform) {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const [bundlePath, sourceMapPath, bytecodePath] = ['js', 'js.map', 'hbc'].map(
    extension => path.join(outputDirectory, `index.${extension}`),
  );
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  fs.mkdirSync(outputDirectory, {recursive: true});

  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  // Both native builds pass -output-source-map, which omits debug information.
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const sourcePaths = readSourcePaths(sourceMapPath);
  assert(
    sourcePaths.includes('index.js'),
    `${sourceMapPath} does not list index.js.`,
  );
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    FORBIDDEN_DIRECTORIES.includes(sourcePath.split('/')[0]),
  );
  assert(
    forbiddenPaths.length === 0,
    `The ${platform} bundle contains ${forbiddenPaths.join(', ')}.`,
  );

  const bytecodeMb = fs.statSync(bytecodePath).size / BYTES_PER_MB;
  console.log(
    `${platform}: ${bytecodeMb.toFixed(2)} MB of bytecode from ${
      sourcePaths.length
    } modules`,
  );
  assert(
    bytecodeMb <= MAX_BYTECODE_MB,
    `The ${platform} bytecode exceeds ${MAX_BYTECODE_MB} MB.`,
  );
}

['ios', 'android'].forEach(checkBundle);
