import {PROFILE_FIELDS, profileSchema} from '@earshot/contract/profile';

// When each edited field was edited, by our clock. No edit is older than the
// copy that it was made on, whose time is `updatedAt`. Without `editAges`, every
// field counts as edited at `updatedAt`.
const editTimes = ({updatedAt, editAges}, now) => {
  // A time in the future would win against every later edit.
  const copyTime = Math.min(Date.parse(updatedAt), now);
  return editAges
    ? Object.entries(editAges).map(([field, age]) => [
        field,
        Math.max(now - age, copyTime),
      ])
    : PROFILE_FIELDS.map(field => [field, copyTime]);
};

// The last write wins, field by field. `stored` and the result are
// `{fields, lastEdits}`, and `sent` is the body of PUT /profile.
const mergeProfile = ({stored, sent, sessionId, now}) => {
  const fields = {...stored.fields};
  const lastEdits = {...stored.lastEdits};

  for (const [field, time] of editTimes(sent, now)) {
    const last = lastEdits[field];
    // A slow upload makes an edit look later than it was, which must not let it
    // beat the same phone's next one.
    const followsOwnEdit = sent.editAges && last.sessionId === sessionId;
    if (time >= last.time || followsOwnEdit) {
      fields[field] = sent[field];
      lastEdits[field] = {time: Math.max(time, last.time), sessionId};
    }
  }

  // One phone's name or headline may hold the number that another phone gave as
  // private. The sent copy has passed that check, so these three come from it.
  if (!profileSchema.safeParse(fields).success) {
    const {displayName, headline, contactPhone} = sent;
    Object.assign(fields, {displayName, headline, contactPhone});
  }
  return {fields, lastEdits};
};

export {mergeProfile};
