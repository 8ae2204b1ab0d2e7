import {MINUTE} from '@earshot/contract/time';
import {createHash} from 'node:crypto';
import {promisify} from 'node:util';
import zlib from 'node:zlib';
import {readPage, readVersion} from './publicList.js';

const MAX_CACHED_PAGES = 200;

const gzip = promisify(zlib.gzip);

const encode = async page => {
  const json = Buffer.from(JSON.stringify(page));
  return {
    json,
    gzipped: await gzip(json),
    etag: `"${createHash('sha256').update(json).digest('base64url')}"`,
  };
};

// A room that arrives together wants the same pages, so each is built once, and
// callers who come meanwhile wait for that build. Pages are kept until the list
// changes, and for a minute at most, since events end.
const publicListReader = ({database, clock}) => {
  let cache = null;
  return async ({since, after}) => {
    const now = new Date(clock.now());
    const version = await readVersion(database, now);
    if (
      cache?.version !== version ||
      now - cache.madeAt >= MINUTE ||
      cache.pages.size >= MAX_CACHED_PAGES
    ) {
      cache = {version, madeAt: now, pages: new Map()};
    }

    const {pages} = cache;
    const key = `${since} ${after}`;
    if (!pages.has(key)) {
      const page = readPage(database, {now, version, since, after});
      pages.set(key, page.then(encode));
    }
    try {
      return await pages.get(key);
    } catch (error) {
      pages.delete(key);
      throw error;
    }
  };
};

export {publicListReader};
