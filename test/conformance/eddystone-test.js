import {readBeacon} from '../../src/matching/anchors';
import {readPublicData} from './publicData';

const adverts = JSON.parse(readPublicData('eddystone-frames.json'));

// The phone's Bluetooth does this part. The field is a length, the type 0x16
// and the UUID 0xFEAA, and then the frame.
const beaconIn = ({hex}) => {
  const advert = Buffer.from(hex, 'hex');
  const start = advert.indexOf('16aafe', 'hex');
  return readBeacon(advert.slice(start + 3, start + advert[start - 1]));
};

it('reads the two Eddystone-UID frames', () => {
  expect(
    adverts.filter(({frameType}) => frameType === '00').map(beaconIn),
  ).toEqual([
    {namespace: '00010203040506070809', beaconId: '010203040506'},
    {namespace: '2f234454f4911ba9ffa6', beaconId: '000000000001'},
  ]);
});

it('ignores the other four frames', () => {
  expect(
    adverts.filter(({frameType}) => frameType !== '00').map(beaconIn),
  ).toEqual([null, null, null, null]);
});
