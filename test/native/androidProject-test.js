import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {palettes} from '../../src/assets/palette';
import {filesIn, findAll, libraryFiles, read} from './projectFiles';

const MAIN = 'android/app/src/main';

const parseXml = file =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(read(`${MAIN}/${file}`));

const {manifest} = parseXml('AndroidManifest.xml');
const {application} = manifest;
const gradle = read('android/app/build.gradle');
const xmlFiles = filesIn(MAIN, '.xml');

const ownPermissions = manifest['uses-permission'];
const shortName = ({name}) => name.replace('android.permission.', '');

it.each(xmlFiles)('%s is well formed', file => {
  expect(XMLValidator.validate(read(file))).toBe(true);
});

it('has each resource file that the XML or the JavaScript names', () => {
  const named = [
    ...findAll(
      xmlFiles.map(read).join(),
      /@((?:drawable|mipmap|xml)\/(?!abc_)\w+)/g,
    ),
    ...findAll(
      read('src/native/notificationChannels.js'),
      /smallIcon: '(\w+)'/g,
    ).map(icon => `drawable/${icon}`),
  ];

  const onDisk = xmlFiles.map(file =>
    file.replace(/.*res\/([a-z]+).*\/(\w+)\.xml/, '$1/$2'),
  );

  expect(onDisk).toEqual(expect.arrayContaining(named));
});

it('declares, for every version, each permission that the app asks for', () => {
  const asked = findAll(
    read('src/native/permissions.js'),
    /PERMISSIONS\.ANDROID\.(\w+)/g,
  );
  const declared = ownPermissions
    .filter(({maxSdkVersion, node}) => !maxSdkVersion && !node)
    .map(shortName);

  expect(declared).toEqual(expect.arrayContaining(asked));
});

// ACCESS_WIFI_STATE would give away the Wi-Fi's name, and CAMERA is never needed.
it('lets the libraries merge in only permissions that reveal nothing', () => {
  const ours = ownPermissions.map(shortName);
  const merged = findAll(
    libraryFiles('android/src/main', 'AndroidManifest.xml').map(read).join(),
    /<uses-permission[^>]*android\.permission\.(\w+)/g,
  ).filter(name => !ours.includes(name));

  expect(merged).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_NOTIFICATION_POLICY',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
  ]);
});

it("gives its service types to the service in notify-kit's manifest", () => {
  expect(
    read(
      'node_modules/react-native-notify-kit/android/src/main/AndroidManifest.xml',
    ),
  ).toContain(`android:name="${application.service.name}"`);
});

it('takes the host of its App Link from Gradle', () => {
  const {host} = application.activity['intent-filter'][1].data.at(-1);

  expect(gradle).toContain(`manifestPlaceholders["${host.slice(2, -1)}"]`);
});

it('can see each settings page that the app opens', () => {
  expect(manifest.queries.intent.map(({action}) => action.name)).toEqual(
    findAll(read('src/native/permissions.js'), /'(android\.settings\.\w+)'/g),
  );
});

it.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('takes its %s colours from the palette', (theme, folder) => {
  const {resources} = parseXml(`res/${folder}/colors.xml`);
  const colours = resources.color.map(({name, '#text': value}) => [
    name.replace(/_(\w)/, (_, letter) => letter.toUpperCase()),
    value,
  ]);

  expect(palettes[theme]).toMatchObject(Object.fromEntries(colours));
});
