import {XMLParser, XMLValidator} from 'fast-xml-parser';
import path from 'node:path';
import {palette} from '../../src/assets/palette';
import {filesIn, findAll, read} from './projectFiles';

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
const mainApplication = read(`${MAIN}/java/app/earshot/MainApplication.kt`);
const xmlFiles = filesIn(MAIN, '.xml');

const permission = shortName =>
  manifest['uses-permission'].find(
    ({name}) => name === `android.permission.${shortName}`,
  );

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

  expect(xmlFiles).toEqual(
    expect.arrayContaining(
      named.map(name => path.join(MAIN, `res/${name}.xml`)),
    ),
  );
});

it.each([
  'BLUETOOTH_ADVERTISE',
  'BLUETOOTH_CONNECT',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'POST_NOTIFICATIONS',
])('declares %s for every version', name => {
  expect(permission(name)).toEqual({name: `android.permission.${name}`});
});

it('scans without neverForLocation, which would hide anchors', () => {
  expect(permission('BLUETOOTH_SCAN').remove).toBe(
    'android:usesPermissionFlags',
  );
});

it('asks for no exact alarms', () => {
  expect(permission('SCHEDULE_EXACT_ALARM').node).toBe('remove');
});

it('lets the foreground service scan and connect', () => {
  expect(application.service).toMatchObject({
    name: 'app.notifee.core.ForegroundService',
    foregroundServiceType: 'connectedDevice|location',
  });
});

it('can see each settings page that the app opens', () => {
  expect(manifest.queries.intent.map(({action}) => action.name)).toEqual(
    findAll(read('src/native/permissions.js'), /'(android\.settings\.\w+)'/g),
  );
});

it('has backups off', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

it.each(['cloud-backup', 'device-transfer'])(
  'keeps all data out of %s',
  way => {
    const rules = parseXml('res/xml/data_extraction_rules.xml')[
      'data-extraction-rules'
    ];

    expect(rules[way].exclude.map(({domain}) => domain)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  },
);

it('ties passkeys to the server in app.json', () => {
  expect(application['meta-data'].resource).toBe('@string/asset_statements');
  expect(gradle).toMatch(/"asset_statements",\s.*serverUrl.*assetlinks\.json/);
});

it('is published as app.earshot', () => {
  expect(gradle).toContain('applicationId "app.earshot"');
});

it('signs only the debug build with the debug key', () => {
  expect(gradle.match(/signingConfigs\.debug/g)).toHaveLength(1);
});

it('registers the peripheral module', () => {
  expect(mainApplication).toContain('add(PeripheralPackage())');
});

it('loads dev/index.js in a debug build', () => {
  expect(mainApplication).toContain('jsMainModulePath = "dev/index"');
});

it('draws edge to edge on every version', () => {
  expect(read('android/gradle.properties')).toContain('edgeToEdgeEnabled=true');
});

it('takes its colours from the palette', () => {
  const {resources} = parseXml('res/values/colors.xml');

  expect(resources.color.map(colour => colour['#text'])).toEqual([
    palette.primary,
    palette.onPrimary,
  ]);
});
