import {useWatch} from 'react-hook-form';
import {LIMITED_FONT_SCALE} from '../../assets/type';
import AppText from '../parts/AppText';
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
  const interests = useWatch({control: form.control, name: 'interests'});

  // Save is always in view, and the interests start below the fold.
  const interestsHint = isSetup && interests.length === 0 && (
    <AppText
      kind="detail"
      tone="muted"
      isCentred
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
      Add interests below for more matches.
    </AppText>
  );

  return (
    <FormPage
      form={form}
      title={isSetup ? 'Profile setup' : 'Edit profile'}
      isRoot={isSetup}
      footer={interestsHint}>
      <Panel>
        <TitleAndDetail
          title="About you"
          detail="Earshot users nearby receive these and your interests while you are looking for matches."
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
          hint="Optional. What you do, in a line."
        />
      </Panel>
      <ContactFields form={form} title="Contact details (optional)" />
      <InterestsField form={form} />
      {isSetup && (
        <RowGroup>
          <SignOutRow />
        </RowGroup>
      )}
    </FormPage>
  );
};

export default ProfileScreen;
