import {matchReceipt, meetingSign} from '../../../src/crypto/pairKeys';
import {ana, ben, matchWith} from './fixedPhones';

// Stored matches go on using what their two keys gave them in earlier releases.

it('gives a pair the same meeting sign as ever', () => {
  expect(meetingSign(ana, matchWith(ben))).toEqual({
    colourByte: 4,
    symbolByte: 182,
    safetyNumber: ['95717', '76268', '92423', '19456', '57148', '70631'],
  });
});

it('gives a pair the same receipt for an event as ever', () => {
  const eventId = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

  expect(matchReceipt(ana, matchWith(ben), eventId)).toBe(
    '83de94cd-f760-4ff3-b0eb-c113857312fe',
  );
});
