import SystemPicker from '@react-native-community/datetimepicker';
import {StyleSheet, View} from 'react-native';
import {palette} from '../assets/palette';

const DateTimePicker = ({label, value, onChange}) => (
  <View style={styles.row}>
    <SystemPicker
      accessibilityLabel={label}
      mode="datetime"
      display="compact"
      accentColor={palette.primary}
      value={new Date(value)}
      onValueChange={(event, date) => onChange(date.getTime())}
    />
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', minHeight: 48},
});

export default DateTimePicker;
