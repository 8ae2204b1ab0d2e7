const MATCH_PREFIX = 'match/';
const INDEX_NAME = 'matchIndex';
const PAGE_SIZE = 25;

const matchName = peerKey => MATCH_PREFIX + peerKey;
const pageName = number => `${INDEX_NAME}/${number}`;

// Null unless the whole index can be read.
const readPages = async records => {
  const {pageCount} = (await records.read(INDEX_NAME)) ?? {};
  if (!pageCount) {
    return null;
  }
  const pages = await records.readMany(
    Array.from({length: pageCount}, (_, number) => pageName(number)),
  );
  return pages.includes(null) ? null : pages;
};

const withName = (pages, name) => {
  const withRoom = pages.find(page => page.length < PAGE_SIZE);
  return withRoom
    ? pages.map(page => (page === withRoom ? [...page, name] : page))
    : [...pages, [name]];
};

// The names of the match records, so that start-up need not list every message
// too. They are kept in pages, so that a new match rewrites only one.
const openMatchIndex = async records => {
  let storedPages = await readPages(records);
  let pages =
    storedPages ??
    (await records.namesUnder(MATCH_PREFIX)).reduce(withName, []);

  return {
    names: () => pages.flat(),

    // Lists the name in the same write that stores `otherRecords`.
    add: async (name, otherRecords) => {
      const next = withName(pages, name);
      const changed = next.flatMap((page, number) =>
        page === storedPages?.[number] ? [] : [[pageName(number), page]],
      );
      await records.write({
        ...otherRecords,
        ...Object.fromEntries(changed),
        [INDEX_NAME]: {pageCount: next.length},
      });
      pages = next;
      storedPages = next;
    },

    // Stored at the next `add`. Until then the name leads to no record.
    drop: name => {
      pages = pages.map(page =>
        page.includes(name) ? page.filter(other => other !== name) : page,
      );
    },
  };
};

export {matchName, openMatchIndex};
