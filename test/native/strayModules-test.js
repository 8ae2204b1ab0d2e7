import {findStrayModules} from '../../scripts/strayModules';

it.each([
  'dev/index.js',
  'test/support/room.js',
  'node_modules/react-native-web/dist/index.js',
])('keeps %s out of a release', file => {
  expect(findStrayModules('/app', [`/app/${file}`])).toEqual([file]);
});

it('allows a folder named dev above the project or in a library', () => {
  const sources = ['/dev/app/src/App.js', '/dev/app/node_modules/a/dev/b.js'];

  expect(findStrayModules('/dev/app', sources)).toEqual([]);
});
