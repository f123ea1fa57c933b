import {
  readPlist,
  readProjectFile,
  readXml,
} from '../../dev/checks/nativeFiles';

const readManifest = variant =>
  readXml(`android/app/src/${variant}/AndroidManifest.xml`).manifest[0];

describe('Android', () => {
  test.each([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
  ])('removes the %s permission from the release', name => {
    expect(readManifest('release')['uses-permission']).toContainEqual({
      'android:name': `android.permission.${name}`,
      'tools:node': 'remove',
    });
  });

  test('disables backups', () => {
    expect(readManifest('main').application[0]).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes stored data from %s',
    section => {
      const [rules] = readXml(
        'android/app/src/main/res/xml/data_extraction_rules.xml',
      )['data-extraction-rules'];

      expect(rules[section][0].exclude.map(({domain}) => domain)).toEqual(
        expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
      );
    },
  );

  test('strips the debug log, which receives transcripts', () => {
    const buildScript = readProjectFile('android/app/build.gradle');

    expect(buildScript).toContain('minifyEnabled true');
    expect(buildScript).toContain('proguard-android-optimize.txt');
    expect(readProjectFile('android/app/proguard-rules.pro')).toMatch(
      /-assumenosideeffects class android\.util\.Log \{[^}]* int d\(\.\.\.\);/,
    );
  });
});

describe('iOS', () => {
  const info = readPlist('ios/Resuscribe/Info.plist');

  test.each([
    'NSMicrophoneUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ])('has %s', key => {
    expect(info[key]).toContain('Resuscribe');
  });

  test('declares no tracking and no data collection', () => {
    expect(readPlist('ios/Resuscribe/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('does not expose stored data or record in the background', () => {
    expect(info.UIFileSharingEnabled).toBeUndefined();
    expect(info.UIBackgroundModes).toBeUndefined();
  });

  test("excludes MMKV's directory from backups before React Native starts", () => {
    const appDelegate = readProjectFile('ios/Resuscribe/AppDelegate.swift');

    expect(appDelegate).toMatch(
      /excludeStorageFromBackup\(\)\n.*ExpoReactNativeFactory\(/s,
    );
    expect(appDelegate).toMatch(
      /documentsDirectory\.appending\(path: "mmkv".*isExcludedFromBackup = true/s,
    );
    // This key would move MMKV's files out of the excluded directory.
    expect(info.AppGroupIdentifier).toBeUndefined();
  });
});
