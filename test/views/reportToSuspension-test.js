import {signUp} from '../server/support/client';
import {moderateOn, printReports} from '../server/support/moderation';
import {sampleProfile} from '../server/support/samples';
import {appRoomForEachTest} from '../support/appRoom';
import {TIME_TO_DELIVER, say, setIntent, signedIn} from '../support/appSteps';
import {TIME_TO_MEET} from '../support/radioRoom';

const room = appRoomForEachTest();

const chattingWithMax = async () => {
  const ana = await signedIn(room, 'Ana');
  const max = await signedIn(room, 'Max');
  await setIntent(ana);
  await setIntent(max);
  await room.wait(TIME_TO_MEET);
  await max.press(/^Ana/, 'Send request');
  await room.wait(TIME_TO_DELIVER);
  await ana.press(/^Requests/, 'Accept');
  await room.wait(TIME_TO_DELIVER);
  await max.press('Open chat');
  return {ana, max};
};

it("a report leads to the suspension of the right account, though it has taken another's name", async () => {
  const lena = await signUp(room.server);
  await lena.call(
    'PUT /profile',
    sampleProfile(room.server, {displayName: 'Lena', headline: ''}),
  );
  const {ana, max} = await chattingWithMax();
  await say(max, 'I know where you live');
  await room.wait(TIME_TO_DELIVER);
  await max.restart();
  await max.press('Settings', 'Edit profile');
  await max.fill({'Display name': 'Lena'});
  await max.press('Save');
  await room.wait(TIME_TO_MEET);

  await ana.press('More', 'Report', 'Harassment or threats', 'Include');
  await ana.press('Send report');
  const {output} = await printReports(room.server);
  const [, account] = output.match(/Account: +"(.+?)"/);
  await moderateOn(room.server, 'suspend', account, 'Threats in a chat');
  await max.restart();

  expect(output).toContain('About:    "Lena"');
  expect(output).toContain('reported: "I know where you live"');
  expect(max).toShow(/suspended.*Threats in a chat/s);
  expect(await lena.call('GET /profile')).toMatchObject({
    body: {displayName: 'Lena'},
  });
});
