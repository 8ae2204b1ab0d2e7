import {useNavigation} from '@react-navigation/native';
import {isWaiting} from '../../chat/outbox';
import {canChat} from '../../matching/matchState';
import ContactRows from '../connections/ContactRows';
import ActionButton from '../parts/ActionButton';
import Notice from '../parts/Notice';
import TimelineNote from './TimelineNote';

const SwappedContact = ({match}) => {
  const navigation = useNavigation();
  const {peerKey, contact} = match;
  return (
    <>
      <TimelineNote>
        {contact.isCorrected
          ? 'They corrected their details'
          : 'You swapped contacts'}
      </TimelineNote>
      <ContactRows match={match} />
      {isWaiting(match, 'details') && (
        <Notice
          icon="schedule"
          text="Your details have not reached them yet."
        />
      )}
      {canChat(match) && (
        <ActionButton
          kind="link"
          label={contact.selfOffered ? 'Send my details again' : 'Swap again'}
          onPress={() => navigation.navigate('ownContact', {peerKey})}
        />
      )}
    </>
  );
};

export default SwappedContact;
