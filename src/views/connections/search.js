// "jose" finds "José", and "7946 0000" finds "+442079460000".
const simplify = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Pd}()]/gu, '');

const textOf = ({peerName, peerHeadline, note, sharedTags, event, contact}) =>
  [
    peerName,
    peerHeadline,
    note,
    ...sharedTags,
    event?.name,
    contact.peerEmail,
    contact.peerPhone,
  ].join(' ');

const searchConnections = (matches, query) => {
  const words = simplify(query).split(/\s+/).filter(Boolean);
  return matches.filter(match =>
    words.every(word => simplify(textOf(match)).includes(word)),
  );
};

export {searchConnections};
