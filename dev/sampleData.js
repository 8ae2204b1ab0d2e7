import {DAY} from '@earshot/contract/time';

const PASSWORD = 'earshot-dev';

const login = (email, displayName, headline) => ({
  email,
  profile: {
    displayName,
    headline,
    interests: ['Start-ups', 'Health', 'Running'],
    contactEmail: email,
  },
});

const TEST_LOGINS = [
  login('ana@example.com', 'Ana Duarte', 'Building tools for clinics'),
  login('ben@example.com', 'Ben Okafor', 'Engineer, once in robotics'),
  login('olga@example.com', 'Olga Berg', 'Runs Makers Summit'),
];

const SAMPLE_EVENTS = [
  {
    name: 'Makers Summit',
    isPrivate: false,
    tags: ['hardware', 'robotics', 'ai'],
    beaconId: '0000000000a1',
  },
  {
    name: 'Founders Dinner',
    isPrivate: true,
    tags: ['co-founder', 'fundraising'],
    beaconId: '0000000000b2',
  },
];

// Everything goes through the server's own calls, as a phone's would.
const callerOf = (app, accessToken) => async (method, url, payload) => {
  const headers = accessToken ? {authorization: `Bearer ${accessToken}`} : {};
  return (await app.inject({method, url, payload, headers})).json();
};

const addLogin = async (app, {email, profile}) => {
  const credentials = {email, password: PASSWORD};
  const call = callerOf(app);
  const {accessToken} = await call('POST', '/auth/signup', {
    ...credentials,
    birthDate: '1990-01-01',
  });
  if (!accessToken) {
    return callerOf(
      app,
      (await call('POST', '/auth/login', credentials)).accessToken,
    );
  }
  const callAsUser = callerOf(app, accessToken);
  await callAsUser('PUT', '/profile', {...profile, updatedAt: new Date()});
  return callAsUser;
};

// The server keeps only a code's hash, so each start makes a new code.
const addEvent = async (call, ownEvents, {name, isPrivate, tags, beaconId}) => {
  const fields = {
    name,
    isPrivate,
    tags,
    startsAt: new Date(Date.now() - DAY),
    endsAt: new Date(Date.now() + 7 * DAY),
  };
  const known = ownEvents.find(event => event.name === name);
  const {id, anchors} = await (known
    ? call('PUT', `/events/${known.id}`, fields)
    : call('POST', '/events', fields));
  const {namespace} =
    anchors.find(anchor => anchor.id === beaconId) ??
    (await call('POST', '/anchors', {
      id: beaconId,
      eventId: id,
      label: 'Main hall',
    }));
  const {code} = await call('POST', `/events/${id}/code`);
  return {name, beaconId, namespace, code: isPrivate ? code : null};
};

// Adds what is missing, and resolves to what the preview shows of it.
const addSampleData = async app => {
  const callers = await Promise.all(
    TEST_LOGINS.map(each => addLogin(app, each)),
  );
  const callAsOrganiser = callers.at(-1);
  await callAsOrganiser('POST', '/account/organiser');
  // There are none to be had if someone has changed the organiser's password.
  const {events} = await callAsOrganiser('GET', '/events');
  const anchors = events
    ? await Promise.all(
        SAMPLE_EVENTS.map(each => addEvent(callAsOrganiser, events, each)),
      )
    : [];
  return {
    emails: TEST_LOGINS.map(({email}) => email),
    password: PASSWORD,
    anchors,
  };
};

export {addSampleData};
