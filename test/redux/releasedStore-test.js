import {HOUR} from '@earshot/contract/time';
import {createDisk} from '../../dev/standIns/disk';
import {launchHeadless} from '../../dev/standIns/headlessApp';
import {createSimulatedPhone} from '../../dev/standIns/simulatedPhone';
import {
  loadDraft,
  openConversation,
} from '../../src/redux/actions/conversationActions';
import {selectAssistantMessages} from '../../src/redux/reducers/assistantReducer';
import {selectConversation} from '../../src/redux/reducers/conversationReducer';
import {selectToast} from '../../src/redux/reducers/deviceReducer';
import {
  selectPublicEvents,
  selectUnlockedEvents,
} from '../../src/redux/reducers/eventReducer';
import {selectTags} from '../../src/redux/reducers/intentReducer';
import {
  selectBlocked,
  selectConnections,
  selectMatch,
} from '../../src/redux/reducers/matchReducer';
import {
  selectEventCode,
  selectOwnEvents,
} from '../../src/redux/reducers/organiserReducer';
import {selectPreferences} from '../../src/redux/reducers/preferenceReducer';
import {selectProfile} from '../../src/redux/reducers/profileReducer';
import {selectUploads} from '../../src/redux/reducers/uploadReducer';
import {selectStage} from '../../src/redux/selectors';
import released from '../fixtures/phoneStores-v1.json';
import {createRadioRoom} from '../support/radioRoom';
import {createTestCrypto} from '../support/testCrypto';

const {peerKeys} = released;

let room;
beforeEach(() => {
  room = createRadioRoom();
  room.clock.jump(Date.parse(released.savedAt) + HOUR - room.clock.now());
});

// Starts today's app, offline, on a copy of what the release stored.
const upgrade = name => {
  const disk = createDisk(structuredClone(released.disks[name]));
  const phone = createSimulatedPhone({...room, disk});
  phone.system.permissions.bluetooth = 'granted';
  phone.setOnline(false);
  return launchHeadless(phone, {
    crypto: createTestCrypto(name),
    serverUrl: 'https://localhost',
    internet: {},
  });
};

const textsWith = async ({dispatch, getState}, peerKey) => {
  await dispatch(openConversation(peerKey));
  const {messages} = selectConversation(getState(), peerKey);
  return messages.map(({body}) => body).reverse();
};

describe('a phone store of version 1', () => {
  let ana;
  beforeEach(async () => {
    ana = await upgrade('ana');
  });

  it('opens signed in', () => {
    expect(selectStage(ana.getState())).toBe('ready');
  });

  it('reports no damage', () => {
    expect(selectToast(ana.getState())).toBeNull();
  });

  it.each([
    ['profile', selectProfile, {headline: 'Building tools for rural clinics'}],
    ['preferences', selectPreferences, {locksApp: true, hasAdConsent: true}],
    [
      'tags',
      selectTags,
      [{label: 'ai'}, {label: expect.stringMatching(/^women.s health$/)}],
    ],
    ['public events', selectPublicEvents, [{name: 'Makers Summit'}]],
    ['unlocked events', selectUnlockedEvents, [{name: 'Founders Dinner'}]],
    ['own events', selectOwnEvents, [{anchors: [{label: 'Main hall'}]}]],
    ['blocked people', selectBlocked, [{peerName: 'Cleo'}]],
    [
      'questions to the assistant',
      selectAssistantMessages,
      [{role: 'assistant'}, {text: 'How does the match score work?'}],
    ],
    [
      'unsent match receipts',
      state => selectUploads(state, 'receipts'),
      [{receipt: expect.any(String)}, {receipt: expect.any(String)}],
    ],
    [
      'unsent reports',
      state => selectUploads(state, 'reports'),
      [{reason: 'spam', peerKey: peerKeys.cleo}],
    ],
    [
      'matches and their requests',
      selectConnections,
      [
        {peerName: 'Ben Okafor', request: {state: 'accepted'}},
        {peerName: 'Eli', request: null},
        {peerName: 'Fay', request: {state: 'pending'}},
        {peerName: 'Gus', request: {state: 'declined'}},
      ],
    ],
    [
      'notes, contacts and places of meeting',
      state => selectMatch(state, peerKeys.ben),
      {
        note: 'Ask about the pilot',
        contact: {peerEmail: 'ben@example.com', peerPhone: '+442079460001'},
        event: {name: 'Makers Summit'},
      },
    ],
  ])('keeps its %s', (_, select, expected) => {
    expect(select(ana.getState())).toMatchObject(expected);
  });

  it("keeps an organiser's event code", () => {
    const [event] = selectOwnEvents(ana.getState());

    expect(selectEventCode(ana.getState(), event.id)).toBe('AF97JRF3');
  });

  it('keeps its messages', async () => {
    expect(await textsWith(ana, peerKeys.ben)).toEqual([
      'Hello! I am by the coffee stand ☕',
      'On my way.',
      'See you at the door',
    ]);
  });

  it('keeps its drafts', async () => {
    expect(await ana.dispatch(loadDraft(peerKeys.ben))).toBe('One more thing');
  });

  it('delivers its queued message to a peer of version 1', async () => {
    const ben = await upgrade('ben');

    await room.settle();

    expect(await textsWith(ben, peerKeys.ana)).toContain('See you at the door');
  });
});
