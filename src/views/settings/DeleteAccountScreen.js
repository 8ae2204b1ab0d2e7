import {deleteWordSchema} from '@earshot/contract/account';
import {z} from 'zod';
import {deleteAccount} from '../../redux/actions/sessionActions';
import {useCheckedForm} from '../hooks/useCheckedForm';
import AppText from '../parts/AppText';
import CodeField from '../parts/CodeField';
import OfflineNotice from '../parts/OfflineNotice';
import Page from '../parts/Page';
import Panel from '../parts/Panel';
import SubmitButton from '../parts/SubmitButton';

const formSchema = z.object({word: deleteWordSchema});

const DeleteAccountScreen = () => {
  const form = useCheckedForm({
    schema: formSchema,
    defaultValues: {word: ''},
    toThunk: deleteAccount,
  });

  return (
    <Page
      title="Delete account"
      footer={
        <SubmitButton form={form} kind="danger" label="Delete my account" />
      }>
      <OfflineNotice text="Deleting your account needs a connection." />
      <Panel>
        <AppText role="heading" kind="title">
          Delete your account for good?
        </AppText>
        <AppText tone="muted">
          This deletes your account and profile from our server, with any events
          you organise, their beacons and their match counts.
        </AppText>
        <AppText tone="muted">
          It wipes your matches, chats and contacts from this phone. People you
          have chatted with keep their own copy.
        </AppText>
        <CodeField
          form={form}
          name="word"
          label="Type DELETE to confirm"
          // Only the button deletes, never the keyboard's Go key.
          onSubmitEditing={undefined}
        />
      </Panel>
    </Page>
  );
};

export default DeleteAccountScreen;
