import {saveProfileAndOfferContact} from '../../redux/actions/profileActions';
import ContactFields from '../onboarding/ContactFields';
import {useProfileForm} from '../onboarding/useProfileForm';
import FormPage from '../parts/FormPage';

// For someone who wants to swap contacts and has none in their profile.
const OwnContactScreen = ({navigation, route}) => {
  const form = useProfileForm({
    toThunk: fields => saveProfileAndOfferContact(fields, route.params.peerKey),
    onDone: () => navigation.goBack(),
  });

  return (
    <FormPage form={form} title="Your contact" submitLabel="Save and share">
      <ContactFields form={form} title="How can they reach you?" />
    </FormPage>
  );
};

export default OwnContactScreen;
