// vcard-creator needs TextDecoder as it loads, and Hermes has none.
import 'fast-text-encoding';
import dayjs from 'dayjs';
import VCard from 'vcard-creator';

// "Okafor, Ben", and names in Chinese, Japanese and Korean.
const FAMILY_NAME_FIRST = /,$|^[\p{Script=Han}\p{Script=Hangul}]+$/u;

// A company, pronouns or a degree.
const AFTER_THE_NAME = /,| [(|@·–—-]| \S+\/| (?:[JS]r|PhD|MD|MBA)\b/;

// Where the family name starts: at a particle such as "van", or else at the
// name's last word that is not an emoji.
const familyNameStart = name => {
  const words = name.split(AFTER_THE_NAME)[0].split(' ');
  const particle = words.findIndex(word => /^\p{Ll}/u.test(word));
  const last = words.findLastIndex(word => /^\p{L}/u.test(word));
  return particle > 0 ? particle : last;
};

// A display name is one field, so this is a guess. It drops no word.
const splitName = name => {
  const words = name.split(' ');
  if (words.length > 1 && FAMILY_NAME_FIRST.test(words[0])) {
    return {
      familyName: words[0].replace(/,$/, ''),
      givenName: words.slice(1).join(' '),
    };
  }
  const start = familyNameStart(name);
  return start > 0
    ? {
        givenName: words.slice(0, start).join(' '),
        familyName: words.slice(start).join(' '),
      }
    : {givenName: name};
};

const howWeMet = ({createdAt, event}) => {
  const place = event ? ` at ${event.name}` : '';
  return `Met${place} on ${dayjs(createdAt).format('D MMMM YYYY')}, through Earshot.`;
};

// The library escapes every field but the e-mail and the phone. Those passed
// the contract's schemas on arrival, which let no separator through.
const vCardOf = match => {
  const {peerName, peerHeadline, note, contact} = match;
  const card = new VCard()
    .addFullName(peerName)
    .addName(splitName(peerName))
    .addNote([note, howWeMet(match)].filter(Boolean).join('\n\n'));
  if (peerHeadline) {
    card.addJobtitle(peerHeadline);
  }
  if (contact.peerEmail) {
    card.addEmail({address: contact.peerEmail});
  }
  if (contact.peerPhone) {
    card.addPhoneNumber({number: contact.peerPhone});
  }
  return card.toString();
};

const toVCards = matches => matches.map(vCardOf).join('');

export {toVCards};
