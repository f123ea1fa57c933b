// Checks the native projects as far as is possible without Xcode or the Android SDK.
const assert = require('node:assert');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {XcodeProject} = require('@bacons/xcode');
const {
  PROJECT_ROOT,
  readPlist,
  readProjectFile,
  readXml,
} = require('./nativeFiles');

const XCODE_PROJECT_PATH = 'ios/Resuscribe.xcodeproj/project.pbxproj';

function runCommand(command, ...args) {
  return execFileSync(command, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function listNativeFiles(pattern) {
  return runCommand(
    'git',
    'ls-files',
    '--cached',
    '--others',
    '--exclude-standard',
    'ios',
    'android',
  )
    .split('\n')
    .filter(filePath => pattern.test(filePath));
}

function assertFileExists(filePath, referrer) {
  assert(
    fs.existsSync(path.resolve(PROJECT_ROOT, filePath)),
    `${referrer} references the missing file ${filePath}.`,
  );
}

function checkXcodeGroup({props}, parentDirectory) {
  const isSourceFile = ['<group>', 'SOURCE_ROOT'].includes(props.sourceTree);
  const baseDirectory =
    props.sourceTree === '<group>' ? parentDirectory : 'ios';
  const filePath = path.join(baseDirectory, props.path ?? '');
  // `pod install` adds references to the files that it generates.
  if (isSourceFile && !filePath.startsWith('ios/Pods')) {
    assertFileExists(filePath, XCODE_PROJECT_PATH);
    props.children?.forEach(child => checkXcodeGroup(child, filePath));
  }
}

function checkXcodeProject() {
  const {mainGroup, targets} = XcodeProject.open(
    path.join(PROJECT_ROOT, XCODE_PROJECT_PATH),
  ).rootObject.props;
  checkXcodeGroup(mainGroup, 'ios');
  const configurations = targets.flatMap(
    target => target.props.buildConfigurationList.props.buildConfigurations,
  );
  for (const {props} of configurations) {
    const {INFOPLIST_FILE, CODE_SIGN_ENTITLEMENTS} = props.buildSettings;
    for (const filePath of [INFOPLIST_FILE, CODE_SIGN_ENTITLEMENTS].filter(
      Boolean,
    )) {
      assertFileExists(path.join('ios', filePath), XCODE_PROJECT_PATH);
    }
  }
}

function checkAssetCatalogs() {
  for (const filePath of listNativeFiles(/\.xcassets\/.*Contents\.json$/)) {
    const {images = []} = JSON.parse(readProjectFile(filePath));
    for (const {filename} of images.filter(image => image.filename)) {
      assertFileExists(path.join(path.dirname(filePath), filename), filePath);
    }
  }
}

function checkXmlFiles() {
  listNativeFiles(/\.(plist|entitlements|xcprivacy)$/).forEach(readPlist);
  listNativeFiles(/\.(xml|xcscheme)$/).forEach(readXml);
}

function listLocalModules(platform) {
  return fs
    .readdirSync(path.join(PROJECT_ROOT, 'modules'))
    .filter(name =>
      fs.existsSync(path.join(PROJECT_ROOT, 'modules', name, platform)),
    );
}

/** The builds link through Expo's resolver; the React Native CLI must agree with it. */
function checkAutolinking() {
  const cliConfig = JSON.parse(runCommand('npx', 'react-native', 'config'));
  const dependencyNames = Object.keys(
    JSON.parse(readProjectFile('package.json')).dependencies,
  );
  assert.equal(cliConfig.project.android.packageName, 'com.resuscribe.app');

  for (const platform of ['ios', 'android']) {
    const runExpoAutolinking = command =>
      JSON.parse(
        runCommand(
          'npx',
          'expo-modules-autolinking',
          command,
          '--json',
          '--platform',
          platform,
        ),
      );
    const linkedNames = [
      ...Object.entries(runExpoAutolinking('react-native-config').dependencies)
        .filter(([, {platforms}]) => platforms[platform])
        .map(([name]) => name),
      ...runExpoAutolinking('resolve').modules.map(
        ({packageName}) => packageName,
      ),
    ];
    const expectedNames = [
      ...dependencyNames.filter(
        name =>
          name.startsWith('expo') ||
          cliConfig.dependencies[name]?.platforms[platform],
      ),
      ...listLocalModules(platform),
    ];
    for (const name of expectedNames) {
      assert(
        linkedNames.includes(name),
        `${name} is not linked on ${platform}.`,
      );
    }
  }
}

function checkCodegen() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'codegen-'));
  try {
    runCommand(
      'npx',
      'react-native',
      'codegen',
      '--platform',
      'all',
      '--outputPath',
      outputDirectory,
    );
    assert(
      fs.readdirSync(outputDirectory).length > 0,
      'Codegen wrote no files.',
    );
  } finally {
    fs.rmSync(outputDirectory, {recursive: true});
  }
}

const CHECKS = [
  checkXcodeProject,
  checkAssetCatalogs,
  checkXmlFiles,
  checkAutolinking,
  checkCodegen,
];

for (const runCheck of CHECKS) {
  runCheck();
  console.log(`${runCheck.name}: passed`);
}
