import fc from 'fast-check';
import {splitLinks} from '../../src/chat/links';

const linksIn = text =>
  splitLinks(text)
    .map(({link}) => link)
    .filter(Boolean);

it.each([
  ['See https://example.com/a_(b), then', 'https://example.com/a_(b)'],
  ['We are at www.example.org.', 'https://www.example.org'],
  ['HTTP://Example.com/Talk', 'http://example.com/Talk'],
  ['请看https://example.com。谢谢', 'https://example.com'],
  ['https://\u0435xample.com', 'https://%D0%B5xample.com'],
  ['https://example.com/\u202Egpj.exe', 'https://example.com/'],
])('finds the link in %j', (text, url) => {
  expect(linksIn(text)).toMatchObject([{url}]);
});

it.each([
  // eslint-disable-next-line no-script-url
  'javascript:alert(1)',
  'ftp://example.com',
  'file:///etc/hosts',
  'tel:*21*5551234#',
  'mailto:ben@example.com',
  'ben@example.com',
  'https://example.com@example.org/',
  'https://example.com\\.example.org/',
  '<b>Hello</b>',
])('leaves %j as text', text => {
  expect(linksIn(text)).toEqual([]);
});

describe('any message', () => {
  const PARTS = [
    ...'http https ftp intent data :// : / \\ @ ? # . % ( ) 。 é 🙂 \uD83D'.split(
      ' ',
    ),
    ...[' ', '\n', 'https://', 'example.com', 'example.org'],
  ];
  const messages = fc
    .array(fc.constantFrom(...PARTS), {maxLength: 12})
    .map(parts => parts.join(''));
  const always = check =>
    fc.assert(fc.property(messages, check), {seed: 1, numRuns: 1000});

  it('keeps every character', () => {
    always(message => {
      const pieces = splitLinks(message).map(({text}) => text);

      expect(pieces.join('')).toBe(message);
    });
  });

  it('opens only as http or https', () => {
    always(message => {
      for (const {url} of linksIn(message)) {
        expect(url).toMatch(/^https?:\/\/[!-~]+$/);
      }
    });
  });

  it('names the host that a browser would go to', () => {
    always(message => {
      const opening = linksIn(message).filter(({url}) => URL.canParse(url));
      for (const {url, host} of opening) {
        expect(new URL(url).hostname).toBe(new URL(`https://${host}`).hostname);
      }
    });
  });
});

it.each([
  '“https://example.com”',
  '«https://example.com»',
  '【https://example.com】',
  'https://example.com…',
  'https://example.com—it is good',
  'https://example.com🙂',
  '👉example.com',
  'https://example.com، شكرا',
  'https://example.com। धन्यवाद',
  'https://example.com\u200F',
  'https://example.com에서 봐요',
  'https://example.comを見て',
  '请看example.com',
])('leaves the text around the link in %j out of it', text => {
  expect(linksIn(text)).toMatchObject([{url: 'https://example.com'}]);
});
