import {Platform} from 'react-native';
import {appState, duringSystemPrompt} from '../../src/native/appState';
import {moveAppTo} from './fakes/nativeModules';

let reports;
let stopWatching;
beforeEach(() => {
  Platform.OS = 'ios';
  reports = [];
  stopWatching = appState.watch(isOnScreen => reports.push(isOnScreen));
});
afterEach(() => stopWatching());

it('reports the present state, then each change', () => {
  moveAppTo('background');
  moveAppTo('active');

  expect(reports).toEqual([true, false, true]);
});

it('stays on screen under an iOS prompt', () => {
  moveAppTo('inactive');

  expect(reports).toEqual([true]);
});

it('stays on screen under an Android prompt', async () => {
  Platform.OS = 'android';

  await duringSystemPrompt(async () => {
    moveAppTo('background');
    moveAppTo('active');
  });

  expect(reports).toEqual([true]);
});

it('notices that the person left the app from an Android prompt', async () => {
  Platform.OS = 'android';

  await duringSystemPrompt(async () => moveAppTo('background'));

  expect(reports).toEqual([true, false]);
});

it('reports nothing once the watching has stopped', () => {
  stopWatching();

  moveAppTo('background');

  expect(reports).toEqual([true]);
});
