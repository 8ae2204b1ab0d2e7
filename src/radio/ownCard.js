import {displayNameSchema} from '@earshot/contract/profile';
import {activeTags} from '../matching/tags';
import {CARD} from './constants';

// The first release stored names that show as nothing, which a peer would refuse.
const nameSchema = displayNameSchema.catch('No name');

// Everything that a stranger may be told. Contact details have no way in.
const buildCard = ({profile, tags}, seenEvents, now) => ({
  name: nameSchema.parse(profile.displayName),
  headline: profile.headline,
  tags: activeTags(tags, now)
    .map(tag => tag.label)
    .sort(),
  interests: profile.interests,
  events: seenEvents.slice(0, CARD.eventSlots),
});

// Hearing another anchor of the same event is no change.
const fingerprint = card =>
  JSON.stringify({
    ...card,
    events: card.events.map(({eventKey, isPublic}) => [eventKey, isPublic]),
  });

const isSameCard = (one, other) => fingerprint(one) === fingerprint(other);

export {buildCard, isSameCard};
