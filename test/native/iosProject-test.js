import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import {serverUrl} from '../../app.json';
import {version} from '../../package.json';
import {palettes} from '../../src/assets/palette';
import {filesIn, libraryFiles, pathOf, read} from './projectFiles';

const readPlist = file => plist.parse(read(`ios/Earshot/${file}`));
const readAsset = name =>
  JSON.parse(read(`ios/Earshot/Images.xcassets/${name}/Contents.json`));

const info = readPlist('Info.plist');
const project = xcode
  .project(pathOf('ios/Earshot.xcodeproj/project.pbxproj'))
  .parseSync();

// react-native-permissions builds only the handlers that the Podfile names.
const linkedCode = ['.m', '.mm', '.swift']
  .flatMap(extension => libraryFiles('ios', extension))
  .filter(file => !file.includes('react-native-permissions'))
  .map(read)
  .join();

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

it('has the version in package.json', () => {
  expect(setting('MARKETING_VERSION', 'Release')).toBe(version);
});

it('ties links and passkeys to the server in app.json', () => {
  expect(setting('CODE_SIGN_ENTITLEMENTS', 'Release')).toBe(
    'Earshot/Earshot.entitlements',
  );
  expect(readPlist('Earshot.entitlements')).toEqual({
    'com.apple.developer.associated-domains': [
      `applinks:${new URL(serverUrl).hostname}`,
      `webcredentials:${new URL(serverUrl).hostname}`,
    ],
  });
});

// Apple refuses an upload whose code could ask for something with no text for it.
it.each([
  ['NSPhotoLibraryUsageDescription', /PHPhotoLibrary/],
  ['NSPhotoLibraryAddUsageDescription', /PHPhotoLibrary/],
  ['NSFaceIDUsageDescription', /LAContext/],
  ['NSCameraUsageDescription', /AVCaptureDevice/],
  ['NSLocationWhenInUseUsageDescription', /CLLocationManager/],
])('has %s exactly when a library uses %s', (key, api) => {
  expect(key in info).toBe(api.test(linkedCode));
});

it("lists the icon library's font", () => {
  const fonts = filesIn(
    'node_modules/@react-native-vector-icons/material-icons/fonts',
    '.ttf',
  );

  expect(info.UIAppFonts).toEqual(fonts.map(file => path.basename(file)));
});

it('has the class that Info.plist names for its scene', () => {
  const {UISceneConfigurations: roles} = info.UIApplicationSceneManifest;
  const [scene] = roles.UIWindowSceneSessionRoleApplication;
  const className = scene.UISceneDelegateClassName.split('.')[1];

  expect(read(`ios/Earshot/${className}.swift`)).toContain(
    `class ${className}:`,
  );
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

it('takes its light and dark launch colours from the palette', () => {
  const colours = readAsset('Brand.colorset')
    .colors.map(({color}) => color.components)
    .map(({red, green, blue}) => `#${red}${green}${blue}`.replaceAll('0x', ''));

  expect(colours).toEqual([palettes.light.header, palettes.dark.header]);
});
