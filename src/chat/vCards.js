// vcard-creator needs TextDecoder as it loads, and Hermes has none.
import 'fast-text-encoding';
import dayjs from 'dayjs';
import VCard from 'vcard-creator';

const howWeMet = ({createdAt, event}) => {
  const place = event ? ` at ${event.name}` : '';
  return `Met${place} on ${dayjs(createdAt).format('D MMMM YYYY')}, through Earshot.`;
};

// The library escapes every field but the e-mail and the phone. Those passed
// the contract's schemas on arrival, which let no separator through.
const vCardOf = match => {
  const {peerName, peerHeadline, note, contact} = match;
  const card = new VCard()
    .addName({givenName: peerName})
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
