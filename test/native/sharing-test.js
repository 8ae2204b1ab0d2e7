import {Linking, Platform} from 'react-native';
import {sharing} from '../../src/native/sharing';
import {native} from './fakes/nativeModules';

const shared = () => native.RNShare.open.mock.lastCall[0];

afterEach(() => {
  Platform.OS = 'ios';
});

it('copies text', async () => {
  await sharing.copy('AB3DEF7H');

  expect(native.RNCClipboard.setString).toHaveBeenCalledWith('AB3DEF7H');
});

it('shares text', async () => {
  await sharing.shareText('AB3DEF7H');

  expect(shared().message).toBe('AB3DEF7H');
});

it('gives false when the share sheet is dismissed', async () => {
  native.RNShare.open.mockResolvedValue({success: false});

  await expect(sharing.shareText('AB3DEF7H')).resolves.toBe(false);
});

it('shares a vCard in UTF-8', async () => {
  await sharing.shareVCard('FN:李');

  expect(shared().urls).toEqual(['data:text/x-vcard;base64,Rk465p2O']);
});

it.each([
  ['ios', 'Earshot.vcf'],
  ['android', 'Earshot'],
])('on %s names the vCard %s', async (platform, filename) => {
  Platform.OS = platform;

  await sharing.shareVCard('FN:Ana');

  expect(shared().filename).toBe(filename);
});

it('shares a picture as a PNG file', async () => {
  await sharing.shareImage('iVBORw0KGgo=');

  expect(shared()).toMatchObject({
    urls: ['data:image/png;base64,iVBORw0KGgo='],
    filename: 'Earshot.png',
  });
});

it('opens a link', async () => {
  await sharing.openUrl('tel:+441632960000');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+441632960000');
});
