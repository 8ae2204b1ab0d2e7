import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {hasContactDetails} from '../../chat/contacts';
import {saveProfileAndOfferContact} from '../../redux/actions/profileActions';
import {
  selectLoginEmail,
  selectProfile,
} from '../../redux/reducers/profileReducer';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import AppText from '../parts/AppText';
import Row from '../parts/Row';
import ShareContactButton from './ShareContactButton';

const describeDetails = ({contactEmail, contactPhone}, showsValues) =>
  [
    contactEmail && (showsValues ? contactEmail : 'your e-mail'),
    contactPhone && (showsValues ? contactPhone : 'your phone number'),
  ]
    .filter(Boolean)
    .join(' and ');

// What a swap will give the peer and, with a `shareLabel`, the button that
// agrees to it. Someone with nothing to give is offered their sign-in e-mail.
const OwnDetails = ({peerKey, shareLabel, showsValues}) => {
  const navigation = useNavigation();
  const profile = useSelector(selectProfile);
  const loginEmail = useSelector(selectLoginEmail);
  const {run, isBusy} = useTask();
  const edit = () => navigation.navigate('ownContact', {peerKey});

  if (!hasContactDetails(profile) && loginEmail) {
    const fields = {...profile, contactEmail: loginEmail};
    return (
      <>
        <ActionButton
          label={`Share ${loginEmail}`}
          isBusy={isBusy}
          onPress={() => run(saveProfileAndOfferContact(fields, peerKey))}
        />
        <ActionButton kind="link" label="Enter other details" onPress={edit} />
      </>
    );
  }

  return (
    <>
      {hasContactDetails(profile) && (
        <Row gap="small">
          <AppText kind="detail" style={styles.details}>
            They will get {describeDetails(profile, showsValues)}
          </AppText>
          <ActionButton
            kind="link"
            label="Review"
            aria-label="Review my details"
            onPress={edit}
          />
        </Row>
      )}
      {shareLabel && (
        <ShareContactButton peerKey={peerKey} label={shareLabel} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  details: {flex: 1},
});

export default OwnDetails;
