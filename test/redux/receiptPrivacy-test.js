import {HOUR} from '@earshot/contract/time';
import {randomUUID} from 'node:crypto';
import {restampReceipts} from '../../server/events/matchCounts';
import {queueReceipt} from '../../src/redux/actions/uploadActions';
import {hostEvent} from '../server/support/events';
import {withDatabaseOf} from '../server/support/moderation';
import {headlessRoomForEachTest} from '../support/headlessRoom';

const room = headlessRoomForEachTest();

it("leaves no session of the sender's next to a receipt that waited offline", async () => {
  const phone = await room.addApp('Ana');
  const {event} = await hostEvent(room);
  await phone.dispatch(
    queueReceipt({eventId: event.id, receipt: randomUUID()}),
  );
  await room.clock.jump(HOUR);
  await phone.setOnline(true);

  await withDatabaseOf(room.server, restampReceipts);

  expect(
    await room.server.query(
      `SELECT email, expires_at FROM match_receipts, sessions
       JOIN users ON users.id = user_id
       WHERE age(sessions.xmin) - age(match_receipts.xmin) = 1`,
    ),
  ).toEqual([]);
});
