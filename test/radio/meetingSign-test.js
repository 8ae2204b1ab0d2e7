import {twoPhonesMatched} from '../support/radioRoom';

it('gives both phones of a pair the same sign and safety number', async () => {
  const {ana, ben} = await twoPhonesMatched();

  expect(ana.radio.meetingSign(ben.key)).toEqual(
    ben.radio.meetingSign(ana.key),
  );
});

it('gives another pair another safety number', async () => {
  const {room, ana, ben} = await twoPhonesMatched();
  const cy = await room.add('Cy');
  await room.settle();

  expect(ana.radio.meetingSign(cy.key).safetyNumber).not.toEqual(
    ana.radio.meetingSign(ben.key).safetyNumber,
  );
});
