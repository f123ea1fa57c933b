import {readPlist, readProjectFile} from '../../dev/checks/nativeFiles';

// With the iOS 27 SDK, UIKit terminates an app that declares no scene.
test('iOS declares a scene delegate that the installed Expo provides', () => {
  const {UISceneConfigurations} = readPlist(
    'ios/Resuscribe/Info.plist',
  ).UIApplicationSceneManifest;
  const [{UISceneDelegateClassName}] =
    UISceneConfigurations.UIWindowSceneSessionRoleApplication;

  expect(
    readProjectFile(
      'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift',
    ),
  ).toContain(`@objc(${UISceneDelegateClassName})`);
});

test('the iOS app delegate leaves starting React Native to the scene delegate', () => {
  const appDelegate = readProjectFile('ios/Resuscribe/AppDelegate.swift');

  expect(appDelegate).toMatch(
    /class AppDelegate:.*ExpoReactNativeFactoryProvider/,
  );
  expect(appDelegate).not.toContain('startReactNative');
});
