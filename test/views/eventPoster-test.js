import {wrapName} from '../../src/views/events/wrapName';

it.each([
  ['at spaces', 'the makers summit', ['the makers', 'summit']],
  ['a name with no spaces', '東京国際創業者会議', ['東京国際創業者会', '議']],
  ['between emoji, and not inside one', '🎉'.repeat(9), ['🎉'.repeat(8), '🎉']],
])("wraps the picture's title: %s", (_, name, lines) => {
  expect(wrapName(name, 8)).toEqual(lines);
});
