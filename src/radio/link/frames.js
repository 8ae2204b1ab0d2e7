import {Buffer} from 'buffer';
import {LINK} from '../constants';
import {LinkError} from './linkErrors';

// A frame is a version byte, a kind byte, a 16-bit length and the body.
const VERSION = 2;
const HEADER_BYTES = 4;
// A peripheral cannot hang up, so it asks the dialler to.
const KINDS = ['data', 'goodbye', 'hangUp'];
const NO_BYTES = Buffer.alloc(0);

const encodeFrame = (kind, body = NO_BYTES) => {
  const header = Buffer.from([VERSION, KINDS.indexOf(kind), 0, 0]);
  header.writeUInt16BE(body.length, 2);
  return Buffer.concat([header, body]);
};

const readHeader = bytes => {
  const kind = KINDS[bytes[1]];
  const length = bytes.readUInt16BE(2);
  if (bytes[0] !== VERSION || !kind || length > LINK.maxFrameBytes) {
    throw new LinkError('Bad frame header');
  }
  return {kind, end: HEADER_BYTES + length};
};

// Gives a function that takes each chunk and returns the frames that it
// completes. It throws at a bad header, without waiting for the body.
const createFrameReader = () => {
  let unread = NO_BYTES;
  return chunk => {
    unread = Buffer.concat([unread, chunk]);
    const frames = [];
    while (unread.length >= HEADER_BYTES) {
      const {kind, end} = readHeader(unread);
      if (unread.length < end) {
        break;
      }
      frames.push({kind, body: unread.slice(HEADER_BYTES, end)});
      unread = unread.slice(end);
    }
    return frames;
  };
};

export {NO_BYTES, createFrameReader, encodeFrame};
