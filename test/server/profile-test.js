import {DAY, MINUTE} from '@earshot/contract/time';
import {refusal} from './support/answers.js';
import {atOnce, logIn, signUp, withSession} from './support/client.js';
import {fromNow, sampleProfile} from './support/samples.js';
import {serverForFile} from './support/servers.js';

const server = serverForFile();

let user;
beforeEach(async () => {
  user = await signUp(server);
});

const save = changes =>
  user.call('PUT /profile', sampleProfile(server, changes));
const read = async () => (await user.call('GET /profile')).body;

it('has no profile until one is saved', async () => {
  expect(await user.call('GET /profile')).toMatchObject(
    refusal(404, 'not_found'),
  );
});

it('gives back what was saved, with the role', async () => {
  await save();

  expect(await read()).toEqual({...sampleProfile(server), role: 'attendee'});
});

it('lets the contact details be cleared', async () => {
  await save();

  await save({contactEmail: null, contactPhone: ''});

  expect(await read()).toMatchObject({contactEmail: null, contactPhone: null});
});

it('answers an older edit with the newer profile', async () => {
  await save({headline: 'Newer'});

  const {body} = await save({
    headline: 'Older',
    updatedAt: fromNow(server, -DAY),
  });

  expect(body.headline).toBe('Newer');
});

it('keeps the latest of edits that arrive together', async () => {
  await atOnce(10, age =>
    save({headline: `${age} days old`, updatedAt: fromNow(server, -age * DAY)}),
  );

  expect(await read()).toMatchObject({headline: '0 days old'});
});

it('does not let a clock in the future win against later edits', async () => {
  await save({headline: 'Wrong clock', updatedAt: fromNow(server, 365 * DAY)});
  server.clock.advance(MINUTE);

  await save({headline: 'Right clock'});

  expect(await read()).toMatchObject({headline: 'Right clock'});
});

describe('edits of single fields, from two phones', () => {
  let otherPhone;
  let copy;
  beforeEach(async () => {
    otherPhone = withSession(server, (await logIn(server, user)).body);
    copy = (await save()).body;
    server.clock.advance(10 * MINUTE);
  });

  const edit = (phone, field, value, age = 0) =>
    phone.call('PUT /profile', {
      ...copy,
      [field]: value,
      editAges: {[field]: age},
    });

  it("leave the other phone's field alone", async () => {
    await edit(user, 'headline', 'New headline');

    await edit(otherPhone, 'displayName', 'New name');

    expect(await read()).toMatchObject({
      headline: 'New headline',
      displayName: 'New name',
    });
  });

  it('keep an older edit of a field that no one has changed since', async () => {
    await edit(user, 'headline', 'New headline');

    await edit(otherPhone, 'displayName', 'Typed offline', 5 * MINUTE);

    expect(await read()).toMatchObject({displayName: 'Typed offline'});
  });

  it('keep the later edit of one field, though it arrives first', async () => {
    await edit(user, 'headline', 'Later', MINUTE);

    await edit(otherPhone, 'headline', 'Earlier', 2 * MINUTE);

    expect(await read()).toMatchObject({headline: 'Later'});
  });

  it('beat the copy that they were made on, however old they claim to be', async () => {
    await edit(otherPhone, 'headline', 'Clock was put forward', DAY);

    expect(await read()).toMatchObject({headline: 'Clock was put forward'});
  });

  it("beat the same phone's earlier edit that was slow to arrive", async () => {
    await edit(user, 'headline', 'First');

    await edit(user, 'headline', 'Second', 5000);

    expect(await read()).toMatchObject({headline: 'Second'});
  });

  it('never combine into a headline that holds the private number', async () => {
    await edit(user, 'headline', 'Call 555 010 9999');

    await edit(otherPhone, 'contactPhone', '5550109999');

    expect(await read()).toMatchObject({
      headline: copy.headline,
      contactPhone: '5550109999',
    });
  });
});

it('keeps text that looks like SQL as text', async () => {
  const headline = `'); DROP TABLE users; -- $1 \\ "é" 🎧`;

  await save({headline});

  expect(await read()).toMatchObject({headline});
});

it('refuses a headline that holds an e-mail address', async () => {
  expect(await save({headline: 'Write to ana@example.com'})).toMatchObject(
    refusal(400, 'invalid_input', 'headline'),
  );
});

it('does not let an edit change the role', async () => {
  await save({role: 'organiser'});

  expect(await read()).toMatchObject({role: 'attendee'});
});

it('shows the role of someone who became an organiser', async () => {
  await save();

  const {body} = await user.call('POST /account/organiser');

  expect(body).toEqual({role: 'organiser'});
  expect(await read()).toMatchObject(body);
});

it("does not show one person another's profile", async () => {
  await save();
  const other = await signUp(server);

  expect(await other.call('GET /profile')).toMatchObject({status: 404});
});
