import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import {serverUrl} from '../../app.json';
import {version} from '../../package.json';
import {palette} from '../../src/assets/palette';
import {filesIn, pathOf, read} from './projectFiles';

const readPlist = file => plist.parse(read(`ios/Earshot/${file}`));
const readAsset = name =>
  JSON.parse(read(`ios/Earshot/Images.xcassets/${name}/Contents.json`));

const info = readPlist('Info.plist');
const project = xcode
  .project(pathOf('ios/Earshot.xcodeproj/project.pbxproj'))
  .parseSync();

const setting = (name, build) =>
  project.getBuildProperty(name, build, 'Earshot');
const filesOf = phase =>
  phase.files.map(({comment}) => comment.split(' in ')[0]).sort();

it('compiles every source file', () => {
  const onDisk = ['.swift', '.m']
    .flatMap(extension => filesIn('ios/Earshot', extension))
    .map(file => path.basename(file));

  expect(filesOf(project.pbxSourcesBuildPhaseObj())).toEqual(onDisk.sort());
});

it('ships the icons, the launch screen and the privacy manifest', () => {
  expect(filesOf(project.pbxResourcesBuildPhaseObj())).toEqual([
    'Images.xcassets',
    'LaunchScreen.storyboard',
    'PrivacyInfo.xcprivacy',
  ]);
});

it('is published as app.earshot', () => {
  expect(setting('PRODUCT_BUNDLE_IDENTIFIER', 'Release')).toBe('"app.earshot"');
});

it('has the version in package.json', () => {
  expect(setting('MARKETING_VERSION', 'Release')).toBe(version);
});

it('ties passkeys to the server in app.json', () => {
  expect(setting('CODE_SIGN_ENTITLEMENTS', 'Release')).toBe(
    'Earshot/Earshot.entitlements',
  );
  expect(readPlist('Earshot.entitlements')).toEqual({
    'com.apple.developer.associated-domains': [
      `webcredentials:${new URL(serverUrl).hostname}`,
    ],
  });
});

it('explains Bluetooth and Face ID, and asks for nothing else', () => {
  expect(
    Object.keys(info).filter(key => key.endsWith('UsageDescription')),
  ).toEqual([
    'NSBluetoothAlwaysUsageDescription',
    'NSBluetoothPeripheralUsageDescription',
    'NSFaceIDUsageDescription',
  ]);
});

it('builds the two permission handlers that the app uses', () => {
  expect(read('ios/Podfile')).toContain(
    "setup_permissions(['Bluetooth', 'Notifications'])",
  );
});

it('keeps both Bluetooth roles in the background', () => {
  expect(info.UIBackgroundModes).toEqual([
    'bluetooth-central',
    'bluetooth-peripheral',
  ]);
});

it('allows no plain http to the internet', () => {
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

it('lists the icon font', () => {
  expect(info.UIAppFonts).toEqual(['MaterialIcons.ttf']);
});

it('stays light and upright, under light status-bar text', () => {
  expect(info).toMatchObject({
    UIUserInterfaceStyle: 'Light',
    UIStatusBarStyle: 'UIStatusBarStyleLightContent',
    UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
  });
});

it('makes its window from a scene', () => {
  const {UISceneConfigurations: roles} = info.UIApplicationSceneManifest;

  expect(roles.UIWindowSceneSessionRoleApplication).toMatchObject([
    {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
  ]);
});

it('loads dev/index.js in a debug build, and never the release entry', () => {
  expect(read('ios/Earshot/AppDelegate.swift')).toMatch(
    /#if DEBUG\n.*forBundleRoot: "dev\/index"/,
  );
  expect(setting('SKIP_BUNDLING', 'Debug')).toBe(1);
});

it('bundles its JavaScript in a release build', () => {
  expect(setting('SKIP_BUNDLING', 'Release')).toBeUndefined();
});

it.each(['AppIcon.appiconset', 'Mark.imageset'])(
  'has the image for %s',
  name => {
    const [{filename}] = readAsset(name).images;

    expect(
      filesIn(`ios/Earshot/Images.xcassets/${name}`, filename),
    ).toHaveLength(1);
  },
);

it('takes its launch colour from the palette', () => {
  const {red, green, blue} =
    readAsset('Brand.colorset').colors[0].color.components;

  expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(palette.primary);
});
