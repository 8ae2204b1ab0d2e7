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
    <FormPage form={form} title="New beacon" submitLabel="Register beacon">
      <Panel>
        <AppText tone="muted">
          Open the beacon in its maker's app, and set it to send Eddystone-UID.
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
          hint="12 characters. The beacon's own app may call it the instance."
        />
      </Panel>
    </FormPage>
  );
};

export default NewAnchorScreen;
