import {signUp} from '../support/client.js';
import {
  newPhoneKey,
  printReports,
  registerPeerKey,
} from '../support/moderation.js';
import {sampleReport} from '../support/samples.js';
import {startServer} from '../support/servers.js';

let server;
let reporter;
beforeEach(async () => {
  server = await startServer();
  reporter = await signUp(server);
});

it('keeps an open report when its sender deletes their account', async () => {
  await reporter.call('POST /reports', sampleReport());

  await reporter.call('DELETE /account');

  expect((await printReports(server)).output).toContain('I can see you');
});

it('names the new account of someone who deleted theirs after a report', async () => {
  const reported = await signUp(server);
  const phoneKey = newPhoneKey();
  await registerPeerKey(reported, phoneKey);
  await reporter.call(
    'POST /reports',
    sampleReport({peerKey: phoneKey.peerKey}),
  );

  await reported.call('DELETE /account');
  await signUp(server, {email: reported.email});

  expect((await printReports(server)).output).toContain(
    `Account:  "${reported.email}"`,
  );
});

it('lists a report about a child first', async () => {
  await reporter.call('POST /reports', sampleReport({reason: 'spam'}));
  server.clock.advance(1);
  await reporter.call('POST /reports', sampleReport({reason: 'underage'}));

  const {output} = await printReports(server);

  expect(output.split('\n')[0]).toContain('child safety');
});
