import Clipboard from '@react-native-clipboard/clipboard';
import {Buffer} from 'buffer';
import {Linking, Platform} from 'react-native';
import Share from 'react-native-share';

// Resolves to false when the person closes the sheet without choosing.
const openShareSheet = async content => {
  const {success} = await Share.open({...content, failOnCancel: false});
  return success;
};

const shareFile = ({base64, type, extension}) =>
  openShareSheet({
    url: `data:${type};base64,${base64}`,
    type,
    // Android adds the extension by itself.
    filename: Platform.OS === 'android' ? 'Earshot' : `Earshot.${extension}`,
    useInternalStorage: true,
  });

const sharing = {
  copy: async text => Clipboard.setString(text),

  shareText: text => openShareSheet({message: text}),

  shareVCard: text =>
    shareFile({
      base64: Buffer.from(text).toString('base64'),
      type: 'text/x-vcard',
      extension: 'vcf',
    }),

  shareImage: base64 =>
    shareFile({base64, type: 'image/png', extension: 'png'}),

  openUrl: url => Linking.openURL(url),
};

export {sharing};
