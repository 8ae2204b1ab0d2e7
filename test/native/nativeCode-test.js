// No compiler runs here. These check the syntax, and that the wrapper, the
// Kotlin, the Swift and its Objective-C bridge agree with each other.
import v8 from 'node:v8';
import {filesIn, findAll, read} from './projectFiles';

const kotlinFiles = filesIn('android/app/src', '.kt');
const swiftFiles = filesIn('ios/Earshot', '.swift');

const wrapper = read('src/native/peripheral.js');
const kotlin = read(
  'android/app/src/main/java/app/earshot/peripheral/PeripheralModule.kt',
);
const swift = read('ios/Earshot/Peripheral/PeripheralModule.swift');
const bridge = read('ios/Earshot/Peripheral/PeripheralBridge.m');

const ARGUMENT_COUNTS = {
  advertise: 2,
  closeService: 0,
  notifyCentral: 2,
  openService: 3,
};

const parsers = {};
beforeAll(async () => {
  // V8 would go on optimising the large Swift grammar after the tests end.
  v8.setFlagsFromString('--no-wasm-dynamic-tiering --no-wasm-tier-up');
  // The parser takes the `window` of React Native's preset for a browser.
  delete global.window;
  const Parser = require('web-tree-sitter');
  await Parser.init();
  for (const language of ['kotlin', 'swift']) {
    const grammar = require.resolve(
      `tree-sitter-wasms/out/tree-sitter-${language}.wasm`,
    );
    parsers[language] = new Parser();
    parsers[language].setLanguage(await Parser.Language.load(grammar));
  }
});

const parse = (language, source) => parsers[language].parse(source).rootNode;

// Maps each marked function to its number of parameters before the promise.
const exportedMethods = ({language, source, marker, promiseParameters}) =>
  Object.fromEntries(
    parse(language, source)
      .descendantsOfType('function_declaration')
      .filter(({text}) => text.startsWith(marker) && text.includes('Promise'))
      .map(method => [
        method.children.find(({type}) => type === 'simple_identifier').text,
        method.descendantsOfType('parameter').length - promiseParameters,
      ]),
  );

it.each([
  ...kotlinFiles.map(file => [file, 'kotlin']),
  ...swiftFiles.map(file => [file, 'swift']),
])('%s parses', (file, language) => {
  expect(parse(language, read(file)).toString()).not.toMatch(/ERROR|MISSING/);
});

it.each(kotlinFiles)('%s imports exactly the classes that it names', file => {
  const builtIn =
    /^(ArrayDeque|Boolean|ByteArray|Collection|Double|HashMap|Int|Runnable|RuntimeException|String|Suppress|Unit)$/;
  const ours = findAll(
    kotlinFiles.map(read).join(),
    /(?:class|interface) (\w+)/g,
  );
  const needsImport = name =>
    /[a-z]|^UUID$/.test(name) && !builtIn.test(name) && !ours.includes(name);
  const source = read(file);
  const code = source.replace(/^import .*|\/\/.*|\/\*[^]*?\*\/|".*?"/gm, '');

  expect(
    findAll(source, /^import .*\.([A-Z]\w+)$/gm).filter(needsImport),
  ).toEqual(findAll(code, /(?<![.\w])([A-Z]\w+)/g).filter(needsImport));
});

describe('the methods', () => {
  it('are the ones that the wrapper calls', () => {
    expect(findAll(wrapper, /EarshotPeripheral\.(\w+)\(/g)).toEqual(
      Object.keys(ARGUMENT_COUNTS),
    );
  });

  it.each([
    {
      language: 'kotlin',
      source: kotlin,
      marker: '@ReactMethod',
      promiseParameters: 1,
    },
    {language: 'swift', source: swift, marker: '@objc', promiseParameters: 2},
  ])('are offered in $language', side => {
    expect(exportedMethods(side)).toEqual(ARGUMENT_COUNTS);
  });

  it('have the same selectors in Swift and in its bridge', () => {
    const bridged = bridge
      .split('RCT_EXTERN_METHOD')
      .slice(1)
      .map(method => method.match(/\w+:/g).join(''));

    expect(findAll(swift, /@objc\(([\w:]+:)\)/g)).toEqual(bridged.sort());
  });
});

describe("the wrapper's events", () => {
  const events = findAll(wrapper, /addListener\('(\w+)'/g);

  it.each([
    ['are sent by Kotlin', kotlin, /emit\("(\w+)"/g],
    ['are sent by Swift', swift, /sendEvent\(withName: "(\w+)"/g],
    [
      'are declared by Swift',
      swift.match(/supportedEvents[^}]+/)[0],
      /"(\w+)"/g,
    ],
  ])('%s', (_, source, pattern) => {
    expect(findAll(source, pattern)).toEqual(events);
  });

  it.each([
    ['Kotlin', kotlin, /put\w+\("(\w+)"/g],
    ['Swift', swift, /"(\w+)": /g],
  ])('have their fields in %s', (_, source, pattern) => {
    expect(findAll(source, pattern)).toEqual([
      'centralId',
      'maxPayload',
      'value',
    ]);
  });
});

it('has one name on every side', () => {
  expect(kotlin).toContain('NAME = "EarshotPeripheral"');
  expect(swift).toContain('@objc(EarshotPeripheral)');
  expect(bridge).toContain('RCT_EXTERN_MODULE(EarshotPeripheral,');
});
