import {phoneSchema} from '@earshot/contract/profile';
import {tagKey} from '@earshot/contract/tag';
import {foldLetters} from '@earshot/contract/text';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {canChat} from '../../matching/matchState';

// Marks, hidden characters, and all punctuation but the # of "c#".
const IGNORED = /[\p{M}\p{Cf}ʻʼ`]|(?!\b#)\p{P}/gu;

// "lukasz" finds "Łukasz", and "o’neil" finds "O'Neil".
const simplify = text =>
  foldLetters(text.normalize('NFKD').toLowerCase())
    .replace(/ς/g, 'σ')
    .replace(IGNORED, '');

// Worked out once for each match, and not again at each key press.
const searchableText = weakMapMemoize(match =>
  simplify(
    [
      match.peerName,
      match.peerHeadline,
      match.note,
      ...match.metOnTags,
      ...match.sharedTags,
      ...[...match.metOnTags, ...match.sharedTags].map(tagKey),
      ...match.sharedInterests,
      match.event?.name,
      match.contact.peerEmail,
      match.contact.peerPhone,
    ].join(' '),
  ),
);

const withoutPrefix = phone => phone.replace(/^\+?0{0,2}/, '');

// Either may lack its country code: "020 7946 0001" finds +442079460001.
const isSamePhone = (typed, stored) =>
  stored.includes(withoutPrefix(typed)) ||
  typed.endsWith(withoutPrefix(stored));

const searchConnections = (matches, query) => {
  const words = query
    .split(/[\s,\p{Pd}]/u)
    .map(simplify)
    .filter(Boolean);
  const typedPhone = phoneSchema.safeParse(query).data;

  const hasWords = match =>
    words.every(word => searchableText(match).includes(word));
  const hasPhone = ({contact: {peerPhone}}) =>
    Boolean(typedPhone && peerPhone) && isSamePhone(typedPhone, peerPhone);
  return matches.filter(match => hasWords(match) || hasPhone(match));
};

const hasChat = match => canChat(match) || match.messageCount > 0;

const hasContact = match => match.contact.revealedAt !== null;

export {hasChat, hasContact, searchConnections};
