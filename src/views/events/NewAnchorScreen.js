import {anchorSchema} from '@earshot/contract/anchor';
import {addAnchor} from '../../redux/actions/organiserActions';
import {useCheckedForm} from '../hooks/useCheckedForm';
import AppText from '../parts/AppText';
import CodeField from '../parts/CodeField';
import FormField from '../parts/FormField';
import FormPage from '../parts/FormPage';
import Panel from '../parts/Panel';

const NewAnchorScreen = ({navigation, route}) => {
  const form = useCheckedForm({
    schema: anchorSchema,
    defaultValues: {eventId: route.params.eventId, id: '', label: ''},
    toThunk: addAnchor,
    onDone: () => navigation.goBack(),
  });

  return (
    <FormPage form={form} title="New anchor" submitLabel="Register anchor">
      <Panel>
        <AppText tone="muted">
          An anchor is any Bluetooth beacon that can send Eddystone-UID.
        </AppText>
        <FormField
          form={form}
          name="label"
          label="Label"
          hint="Where it hangs, such as Main hall."
        />
        <CodeField
          form={form}
          name="id"
          label="Beacon ID"
          hint="The 12-character instance in the beacon's own app."
        />
      </Panel>
    </FormPage>
  );
};

export default NewAnchorScreen;
