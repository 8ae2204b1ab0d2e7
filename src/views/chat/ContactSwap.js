import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/spacing';
import ContactRows from '../connections/ContactRows';
import AppText from '../parts/AppText';
import InfoRow from '../parts/InfoRow';
import Panel from '../parts/Panel';
import ShareContactButton from './ShareContactButton';

const WAITING = {
  theyOffered: {
    title: 'Contact offered',
    detail: "Accept, and you each see the other's details.",
  },
  weOffered: {
    title: 'You offered your contact',
    detail: 'Nothing is shared until they accept.',
  },
  agreed: {
    title: 'You both agreed',
    detail:
      'Their details are still to come. They arrive when you are in range.',
  },
};

// Where the swap of contacts stands, by `swapStage`.
const ContactSwap = ({match, stage}) =>
  stage === 'revealed' ? (
    <View style={styles.revealed}>
      <AppText kind="caption" tone="muted" isCentred>
        You swapped contacts
      </AppText>
      <ContactRows match={match} />
    </View>
  ) : (
    <Panel aria-live="polite">
      <InfoRow icon="contact-mail" {...WAITING[stage]} />
      {stage === 'theyOffered' && (
        <ShareContactButton
          peerKey={match.peerKey}
          label="Accept and share mine"
        />
      )}
    </Panel>
  );

const styles = StyleSheet.create({
  revealed: {gap: spacing.small, paddingVertical: spacing.small},
});

export default ContactSwap;
