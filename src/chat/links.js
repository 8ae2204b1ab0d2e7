import {tokenize} from 'linkifyjs';

// Nothing but a host and a port may stand before the path, since
// "https://bank.example@evil.example" leads to the second of its two names.
const WEB_ADDRESS = /^(https?):\/\/([^/?#@\\]+)([/?#].*)?$/i;
// linkify reads on through curly quotes, emoji and scripts that use no spaces.
const LINK_BOUNDARY =
  /([^!-~\p{L}\p{M}\p{N}]+|[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}\p{Script=Thai}]+)/u;

// Escaping gives away a letter that only looks Latin, and a mark that would
// reorder the address on screen.
const inAscii = text => text.replace(/[^!-~]+/g, encodeURI);

const webLinkOf = token => {
  const parts = token.isLink && WEB_ADDRESS.exec(token.toHref('https'));
  if (!parts) {
    return null;
  }
  const [, scheme, typedHost, rest = ''] = parts;
  const host = inAscii(typedHost.toLowerCase());
  // Android knows a scheme only in lower case.
  return {host, url: `${scheme.toLowerCase()}://${host}${inAscii(rest)}`};
};

// The whole of a message, in pieces of `{text, link}`. `link` is `{host, url}`
// for a web address, and otherwise null.
const splitLinks = message =>
  message
    .split(LINK_BOUNDARY)
    .flatMap(text => tokenize(text))
    .map(token => ({text: token.toString(), link: webLinkOf(token)}));

export {splitLinks};
