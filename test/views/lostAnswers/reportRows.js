import {matchedWithBen, signUp} from '../../support/appSteps';

const registeringKey = {
  outcome: "ends with the phone's key registered",
  prepare: async room => ({phone: await room.addPhone('Ana')}),
  act: ({phone}) => signUp(phone),
  retry: null,
  check: async ({room}) =>
    expect(await room.server.query('SELECT FROM peer_keys')).toHaveLength(1),
};

const reportRows = [
  {name: 'getServerKey', route: 'GET /peer-keys/server', ...registeringKey},
  {name: 'registerPeerKey', route: 'POST /peer-keys', ...registeringKey},
  {
    name: 'sendReport',
    route: 'POST /reports',
    outcome: 'is sent again and stored once',
    prepare: async room => ({phone: (await matchedWithBen(room)).ana}),
    act: ({phone}) =>
      phone.press(/^Ben/, 'More', 'Report', 'Spam or scam', 'Send report'),
    retry: null,
    check: async ({room: {internet, server}}) => {
      expect(
        internet.calls.filter(call => call === 'POST /reports'),
      ).toHaveLength(2);
      expect(await server.query('SELECT FROM reports')).toHaveLength(1);
    },
  },
];

export {reportRows};
