import {useController} from 'react-hook-form';
import {useServices} from '../hooks/useServices';
import Labelled from '../parts/Labelled';

const TimeField = ({form, name, label}) => {
  const {DateTimePicker} = useServices().components;
  const {field, fieldState} = useController({
    control: form.control,
    name,
    rules: {deps: 'endsAt'},
  });
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <DateTimePicker
        label={label}
        value={Date.parse(field.value)}
        onChange={time => field.onChange(new Date(time).toISOString())}
      />
    </Labelled>
  );
};

export default TimeField;
