import {createNetwork} from '../../src/native/network';
import {emit, settle} from './fakes/nativeModules';

const changeTo = state => emit('netInfo.networkStatusDidChange', state);

it('reports whether the phone is online, once for each change', async () => {
  const reports = [];
  createNetwork().watch(isOnline => reports.push(isOnline));
  await settle();

  changeTo({type: 'cellular', isConnected: true});
  changeTo({type: 'none', isConnected: false});

  expect(reports).toEqual([true, false]);
});

it('calls no outside address to find out', async () => {
  const fetch = jest.spyOn(global, 'fetch').mockResolvedValue({status: 204});

  createNetwork().watch(() => {});
  await settle();

  expect(fetch).not.toHaveBeenCalled();
});
