// No compiler runs here. These check the syntax, and that each module's wrapper,
// Kotlin, Swift and Objective-C bridge agree with each other.
import v8 from 'node:v8';
import {filesIn, findAll, read} from './projectFiles';

const kotlinFiles = filesIn('android/app/src', '.kt');
const swiftFiles = filesIn('ios/Earshot', '.swift');

const kotlinOf = name =>
  read(`android/app/src/main/java/app/earshot/bluetooth/${name}.kt`);
const iosOf = file => read(`ios/Earshot/Bluetooth/${file}`);

const moduleOf = (name, wrapper, {isOnIos}) => ({
  name,
  wrapper: read(`src/native/${wrapper}.js`),
  kotlin: kotlinOf(`${name}Module`),
  swift: isOnIos ? iosOf(`${name}Module.swift`) : null,
  bridge: isOnIos ? iosOf(`${name}Bridge.m`) : null,
});

const MODULES = [
  moduleOf('Peripheral', 'peripheral', {isOnIos: true}),
  moduleOf('Scanner', 'overflowScan', {isOnIos: false}),
  moduleOf('WakeLock', 'wakeLock', {isOnIos: true}),
];

const parsers = {};
beforeAll(async () => {
  // V8 would go on optimising the large Swift grammar after the tests end.
  v8.setFlagsFromString('--no-wasm-dynamic-tiering --no-wasm-tier-up');
  // The parser takes the `window` of React Native's preset for a browser.
  delete global.window;
  const Parser = require('web-tree-sitter');
  await Parser.init();
  for (const language of ['javascript', 'kotlin', 'swift']) {
    const grammar = require.resolve(
      `tree-sitter-wasms/out/tree-sitter-${language}.wasm`,
    );
    parsers[language] = new Parser();
    parsers[language].setLanguage(await Parser.Language.load(grammar));
  }
});

const parse = (language, source) => parsers[language].parse(source).rootNode;

// Maps each native method that the wrapper calls to its number of arguments.
const calledMethods = wrapper =>
  Object.fromEntries(
    parse('javascript', wrapper)
      .descendantsOfType('call_expression')
      .map(call => call.namedChildren)
      .filter(([callee]) => /^Earshot\w+\.\w+$/.test(callee.text))
      .map(([callee, list]) => [callee.lastChild.text, list.namedChildCount]),
  );

// Maps each marked method to its number of parameters, the promise aside.
const offeredMethods = (language, source, marker) =>
  Object.fromEntries(
    parse(language, source)
      .descendantsOfType('function_declaration')
      .filter(({text}) => text.startsWith(marker))
      .map(method => [
        method.children.find(({type}) => type === 'simple_identifier').text,
        method
          .descendantsOfType('parameter')
          .filter(({text}) => !text.includes('Promise')).length,
      ]),
  );

const heardEvents = wrapper => findAll(wrapper, /addListener\('(\w+)'/g);

const readFields = wrapper =>
  findAll(
    findAll(wrapper, /addListener\('\w+', \(\{(.*?)\}/g).join(),
    /(\w+)/g,
  );

it.each([
  ...kotlinFiles.map(file => [file, 'kotlin']),
  ...swiftFiles.map(file => [file, 'swift']),
])('%s parses', (file, language) => {
  expect(parse(language, read(file)).toString()).not.toMatch(/ERROR|MISSING/);
});

describe.each(MODULES)('$name in Kotlin', ({name, wrapper, kotlin}) => {
  it('is registered under the name that its wrapper uses', () => {
    expect(findAll(kotlin, /NAME = "(\w+)"/g)).toEqual(
      findAll(wrapper, /\{(\w+)\} = NativeModules/g),
    );
    expect(kotlinOf('BluetoothPackage')).toContain(`-> ${name}Module(`);
  });

  it('offers the methods that its wrapper calls', () => {
    expect(offeredMethods('kotlin', kotlin, '@ReactMethod')).toMatchObject(
      calledMethods(wrapper),
    );
  });

  it('sends the events that its wrapper listens for', () => {
    expect(findAll(kotlin, /emit\("(\w+)"/g)).toEqual(heardEvents(wrapper));
  });

  it('sends the fields that its wrapper reads', () => {
    expect(findAll(kotlin, /put\w+\("(\w+)"/g)).toEqual(readFields(wrapper));
  });
});

describe.each(MODULES.filter(({swift}) => swift))(
  '$name in Swift',
  ({wrapper, swift, bridge}) => {
    it('is registered under the name that its wrapper uses', () => {
      const [name] = findAll(wrapper, /\{(\w+)\} = NativeModules/g);

      expect(swift).toContain(`@objc(${name})`);
      expect(bridge).toContain(`RCT_EXTERN_MODULE(${name},`);
    });

    it('offers the methods that its wrapper calls', () => {
      expect(offeredMethods('swift', swift, '@objc')).toEqual(
        calledMethods(wrapper),
      );
    });

    it('has the selectors that its bridge declares', () => {
      const bridged = bridge
        .split('RCT_EXTERN_METHOD(')
        .slice(1)
        .map(method => method.match(/\w+:|^\w+/g).join(''));

      expect(findAll(swift, /@objc\(([a-z][\w:]+)\)/g)).toEqual(bridged.sort());
    });

    it.each([
      ['sends', /sendEvent\(withName: "(\w+)"/g],
      ['declares', /(?<=supportedEvents[^}]+)"(\w+)"/g],
    ])('%s the events that its wrapper listens for', (_, pattern) => {
      expect(findAll(swift, pattern)).toEqual(heardEvents(wrapper));
    });

    it('sends the fields that its wrapper reads', () => {
      expect(findAll(swift, /"(\w+)": /g)).toEqual(readFields(wrapper));
    });
  },
);
