import {useController} from 'react-hook-form';
import AppText from '../parts/AppText';
import Notice from '../parts/Notice';
import Panel from '../parts/Panel';
import Segments from '../parts/Segments';

const AUDIENCES = [
  {value: false, label: 'Public'},
  {value: true, label: 'Private'},
];

const AudienceField = ({form, wasPublic}) => {
  const {field} = useController({control: form.control, name: 'isPrivate'});
  return (
    <Panel>
      <Segments
        options={AUDIENCES}
        value={field.value}
        onChange={field.onChange}
      />
      <AppText kind="detail" tone="muted">
        {field.value
          ? 'Only people with the link or the code see this event.'
          : 'Everyone near one of its beacons sees this event, with no code. Its name, times and tags are published.'}
      </AppText>
      {field.value && wasPublic && (
        <Notice text="Turning private gives each beacon a new namespace. After saving, enter the new namespace in each beacon's own app." />
      )}
    </Panel>
  );
};

export default AudienceField;
