import Clipboard from '@react-native-clipboard/clipboard';
import {Buffer} from 'buffer';
import {Linking, Platform} from 'react-native';
import Share from 'react-native-share';

const openShareSheet = async content => {
  await Share.open({...content, failOnCancel: false});
};

const sharing = {
  copy: async text => Clipboard.setString(text),

  shareText: text => openShareSheet({message: text}),

  shareVCard: text =>
    openShareSheet({
      url: `data:text/x-vcard;base64,${Buffer.from(text).toString('base64')}`,
      type: 'text/x-vcard',
      // Android adds the extension by itself.
      filename: Platform.OS === 'android' ? 'Earshot' : 'Earshot.vcf',
      useInternalStorage: true,
    }),

  openUrl: url => Linking.openURL(url),
};

export {sharing};
