import {noteSchema} from '@earshot/contract/chat';
import {z} from 'zod';
import {saveNote} from '../../redux/actions/matchActions';
import {useCheckedForm} from '../hooks/useCheckedForm';
import FormField from '../parts/FormField';
import FormPage from '../parts/FormPage';
import Panel from '../parts/Panel';
import PeerSummary from '../parts/PeerSummary';
import {withMatch} from './withMatch';

const formSchema = z.object({note: noteSchema});

const NoteScreen = ({navigation, match}) => {
  const form = useCheckedForm({
    schema: formSchema,
    defaultValues: {note: match.note},
    toThunk: ({note}) => saveNote(match.peerKey, note),
    onDone: () => navigation.goBack(),
  });

  return (
    <FormPage form={form} title="Private note">
      <Panel>
        <PeerSummary match={match} />
        <FormField
          form={form}
          name="note"
          label="Note"
          hint="They never see it. It goes along when you export their contact."
          multiline
          autoFocus
        />
      </Panel>
    </FormPage>
  );
};

export default withMatch(NoteScreen);
