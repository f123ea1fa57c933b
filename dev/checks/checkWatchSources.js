// Parses every Kotlin and Swift file without an SDK. Nothing is type-checked. Needs `java`.
const {execFileSync, spawnSync} = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const swiftLanguage = require('@ast-grep/lang-swift');
const {parse, registerDynamicLanguage} = require('@ast-grep/napi');
const {PROJECT_ROOT, readProjectFile} = require('./nativeFiles');

const KOTLIN_COMPILER_JAR = require.resolve(
  'kotlin-compiler/lib/kotlin-compiler.jar',
);
const SYNTAX_ERROR_PATTERN = /: error: \[SYNTAX\]/;
const CONTROL_FILE_NAME = 'InvalidControl.kt';

function listSourceFiles(extension) {
  return execFileSync(
    'git',
    ['ls-files', '--cached', '--others', '--exclude-standard', `*${extension}`],
    {cwd: PROJECT_ROOT, encoding: 'utf8'},
  )
    .split('\n')
    .filter(Boolean);
}

/**
 * Every Android symbol is unresolved without the SDK, so the compiler always
 * fails. A deliberately invalid control file proves that it did parse.
 */
function findKotlinErrors(filePaths) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'kotlin-'));
  const controlPath = path.join(directory, CONTROL_FILE_NAME);
  fs.writeFileSync(controlPath, 'fun invalid( {\n');
  const {error, stderr} = spawnSync(
    'java',
    [
      ...['-cp', KOTLIN_COMPILER_JAR],
      'org.jetbrains.kotlin.cli.jvm.K2JVMCompiler',
      '-Xrender-internal-diagnostic-names',
      ...['-d', directory, ...filePaths, controlPath],
    ],
    {cwd: PROJECT_ROOT, encoding: 'utf8'},
  );
  fs.rmSync(directory, {recursive: true});
  if (error) {
    throw new Error(`Failed to run java (JRE 17 or later): ${error.message}`);
  }
  const lines = stderr
    .split('\n')
    .filter(line => SYNTAX_ERROR_PATTERN.test(line));
  if (!lines.some(line => line.includes(CONTROL_FILE_NAME))) {
    throw new Error(
      `The Kotlin compiler did not parse the sources:\n${stderr}`,
    );
  }
  return lines.filter(line => !line.includes(CONTROL_FILE_NAME));
}

function findSwiftErrors(filePath) {
  return parse('swift', readProjectFile(filePath))
    .root()
    .findAll({rule: {kind: 'ERROR'}})
    .map(node => `${filePath}:${node.range().start.line + 1}: syntax warning`);
}

function reportErrors(title, filePaths, errors) {
  console.log(`${title}: ${filePaths.length} files, ${errors.length} findings`);
  errors.forEach(line => console.log(`  ${line}`));
}

const kotlinPaths = listSourceFiles('.kt');
const kotlinErrors = findKotlinErrors(kotlinPaths);
reportErrors('Kotlin', kotlinPaths, kotlinErrors);

// The tree-sitter grammar rejects some valid Swift, so its findings do not fail the check.
registerDynamicLanguage({swift: swiftLanguage});
const swiftPaths = listSourceFiles('.swift');
reportErrors(
  'Swift (advisory)',
  swiftPaths,
  swiftPaths.flatMap(findSwiftErrors),
);

process.exitCode = kotlinErrors.length > 0 ? 1 : 0;
