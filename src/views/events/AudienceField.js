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
          ? 'Only people who enter the code see this event.'
          : 'Every phone that has been online since you added an anchor sees this event near it. Its name and times are published.'}
      </AppText>
      {field.value && wasPublic && (
        <Notice text="An event that turns private gets a new key. After saving, enter the new namespace in each of its beacons." />
      )}
    </Panel>
  );
};

export default AudienceField;
