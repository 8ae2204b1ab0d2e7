import {createLink} from '../../../src/radio/link/link';
import {openChannel} from '../../../src/radio/protocol/channel';
import {ana, ben} from './fixedPhones';

// These are the bytes that released phones send. To change them, raise the
// frame version too.

const FRAME_HEADER_BYTES = 4;
const clock = {now: () => 0};

// Ana dials Ben. `transcript` holds the body of each frame that crosses.
const shakeHands = async () => {
  const transcript = [];
  const links = [0, 1].map(side =>
    createLink(
      {
        maxPayload: 512,
        send: async frame => {
          transcript.push(frame.slice(FRAME_HEADER_BYTES).toString('hex'));
          links[1 - side].receive(frame);
        },
      },
      clock,
    ),
  );
  const [dialler, answerer] = await Promise.all([
    openChannel(ana, {link: links[0], isDialler: true}, () => {}),
    openChannel(ben, {link: links[1], isDialler: false}, () => {}),
  ]);
  return {transcript, dialler, answerer};
};

it('sends the same three handshake messages for the same keys', async () => {
  const {transcript} = await shakeHands();

  expect(transcript).toEqual([
    'ff2ee45601ec1b67310c7790404585ae697331eee1c1f8cf2419731c1fff3e6b',
    '0faa684ed28867b97f4a6a2dee5df8ce974e76b7018e3f22a1c4cf2678570f205c99cb6f0a718108a6ff0c145c9a339b708da385e3217f8ee2a935148ae38cfb7d9e8a94c7c3a2504498271f3c12d9c37b45bf84f3b8a9053fc9a9e8b0cee04c',
    '3ba68e68a51e4573ad325e6a4a0462e4bed1215fc1a7a36cb504c0aaa8bbaaeba9d111d635e2a324497ba4c8f33c0940c9a3fc894dc93b0c574656ebc9a71486',
  ]);
});

it('reaches the same handshake hash for the same keys', async () => {
  const {dialler} = await shakeHands();

  expect(dialler.handshakeHash.toString('hex')).toBe(
    'dd96d97e267a60feaf418d43444c4ec354c690c1eedf91a83129a0e6bea5b498',
  );
});

it('encrypts the first packet each way under the same keys', async () => {
  const {transcript, dialler, answerer} = await shakeHands();

  await Promise.all([
    dialler.swap('acknowledgement', 1),
    answerer.swap('acknowledgement', 1),
  ]);

  expect(transcript.slice(3)).toEqual([
    '7bf466995e6e6523de51e8299e691df30565',
    '282f5a8c9098e1cd9f2c2ab97889cc01a7a7',
  ]);
});
