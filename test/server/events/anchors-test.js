import {limits} from '@earshot/contract/limits';
import {createHmac} from 'node:crypto';
import {refusal, tallyStatuses} from '../support/answers.js';
import {atOnce} from '../support/client.js';
import {organiseEvent} from '../support/events.js';
import {BEACON_ID, sampleAnchor} from '../support/samples.js';
import {serverForFile} from '../support/servers.js';

const server = serverForFile();

const addAnchor = ({organiser, event}, changes) =>
  organiser.call('POST /anchors', sampleAnchor(event, changes));

const anchorsOf = async ({organiser}) =>
  (await organiser.call('GET /events')).body.events[0].anchors;

let summit;
beforeEach(async () => {
  summit = await organiseEvent(server);
});

it("derives the namespace from the event's key and the beacon ID", async () => {
  const namespace = createHmac(
    'sha256',
    Buffer.from(summit.event.eventKey, 'hex'),
  )
    .update(`earshot anchor ${BEACON_ID}`)
    .digest('hex')
    .slice(0, 20);

  const {body} = await addAnchor(summit);

  expect(body).toEqual({id: BEACON_ID, label: 'Main hall', namespace});
});

it('lists an anchor with its event', async () => {
  const {body} = await addAnchor(summit);

  expect(await anchorsOf(summit)).toEqual([body]);
});

it('refuses the same beacon written another way', async () => {
  await addAnchor(summit);

  expect(await addAnchor(summit, {id: '0A:1B:2C:3D:4E:5F'})).toMatchObject(
    refusal(409, 'beacon_taken', 'id'),
  );
});

it('names the cause when given an iBeacon UUID', async () => {
  const {body} = await addAnchor(summit, {
    id: 'E2C56DB5-DFFB-48D2-B060-D0F5A71096E0',
  });

  expect(body).toMatchObject({
    field: 'id',
    message: expect.stringContaining('iBeacon'),
  });
});

it('lets the owner use a beacon ID that someone registered first', async () => {
  await addAnchor(await organiseEvent(server));

  expect(await addAnchor(summit)).toMatchObject({status: 200});
});

it('removes an anchor from that event only', async () => {
  const other = await organiseEvent(server);
  await addAnchor(other);
  await addAnchor(summit);

  await summit.organiser.call(
    `DELETE /events/${summit.event.id}/anchors/${BEACON_ID}`,
  );

  expect(await anchorsOf(summit)).toEqual([]);
  expect(await anchorsOf(other)).toHaveLength(1);
});

it('holds an event to the limit, even with calls at once', async () => {
  const answers = await atOnce(limits.anchorsPerEvent + 5, index =>
    addAnchor(summit, {id: String(index).padStart(12, '0')}),
  );

  expect(tallyStatuses(answers)).toEqual({200: limits.anchorsPerEvent, 409: 5});
});
