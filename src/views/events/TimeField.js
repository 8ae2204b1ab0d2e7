import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/spacing';
import {useServices} from '../hooks/useServices';
import ErrorText from '../parts/ErrorText';
import Words from '../parts/Words';

const TimeField = ({form, name, label}) => {
  const {DateTimePicker} = useServices().components;
  const {field, fieldState} = useController({control: form.control, name});
  return (
    <View style={styles.field}>
      <Words kind="label" tone="muted">
        {label}
      </Words>
      <DateTimePicker
        label={label}
        value={Date.parse(field.value)}
        onChange={time => field.onChange(new Date(time).toISOString())}
      />
      <ErrorText text={fieldState.error?.message} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.tiny},
});

export default TimeField;
