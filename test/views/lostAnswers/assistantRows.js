import {ask} from '../../server/support/assistantSocket';
import {logIn} from '../../server/support/client';
import {ANA} from '../../support/accountSteps';
import {signedIn} from '../../support/appSteps';

const QUESTION = 'What does stealth do?';

const showsServersCount = async ({room, phone}) => {
  const [{used}] = await room.server.query(
    'SELECT coalesce(sum(used), 0) AS used FROM assistant_quotas',
  );
  expect(phone).toShow(`${20 - used} questions left today`);
};

const assistantRows = [
  {
    name: 'askAssistant',
    route: 'SOCKET /assistant',
    outcome: "answers a second try, and shows the server's count",
    prepare: async room => {
      const phone = await signedIn(room, 'Ana');
      await phone.press('Settings', 'Assistant');
      await phone.fill({Question: QUESTION});
      return {phone};
    },
    act: ({phone}) => phone.press('Send'),
    check: async scene => {
      expect(scene.phone.count(QUESTION)).toBe(1);
      await showsServersCount(scene);
    },
  },
  {
    name: 'getAssistantQuota',
    route: 'GET /assistant/quota',
    outcome: "counts another phone's question once the network is back",
    prepare: async room => {
      const phone = await signedIn(room, 'Ana');
      const {body: otherPhone} = await logIn(room.server, ANA);
      await ask(room.server, otherPhone, QUESTION);
      return {phone};
    },
    act: ({phone}) => phone.press('Settings', 'Assistant'),
    retry: null,
    check: ({phone}) => expect(phone).toShow('19 questions left today'),
  },
];

export {assistantRows};
