import FormField from '../parts/FormField';
import FormPage from '../parts/FormPage';
import Panel from '../parts/Panel';
import RowGroup from '../parts/RowGroup';
import TitleAndDetail from '../parts/TitleAndDetail';
import SignOutRow from '../settings/SignOutRow';
import ContactFields from './ContactFields';
import InterestsField from './InterestsField';
import {useProfileForm} from './useProfileForm';

const ProfileScreen = ({navigation, route}) => {
  // After the set-up, the next stage takes this screen's place by itself.
  const isSetup = route.name === 'profileSetup';
  const form = useProfileForm({onDone: () => !isSetup && navigation.goBack()});

  return (
    <FormPage
      form={form}
      title={isSetup ? 'Profile setup' : 'Edit profile'}
      isRoot={isSetup}>
      <Panel>
        <TitleAndDetail
          title="About you"
          detail="People nearby receive these and your interests while you have tags on."
        />
        <FormField
          form={form}
          name="displayName"
          label="Display name"
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormField
          form={form}
          name="headline"
          label="Headline"
          hint="What you do, in a line."
        />
      </Panel>
      <InterestsField form={form} />
      <ContactFields form={form} title="Contact details (optional)" />
      {isSetup && (
        <RowGroup>
          <SignOutRow />
        </RowGroup>
      )}
    </FormPage>
  );
};

export default ProfileScreen;
