import SystemPicker from '@react-native-community/datetimepicker';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../assets/theme';

const DateTimePicker = ({label, value, onChange}) => {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <SystemPicker
        accessibilityLabel={label}
        mode="datetime"
        display="compact"
        accentColor={palette.accent}
        value={new Date(value)}
        onValueChange={(event, date) => onChange(date.getTime())}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', minHeight: 48},
});

export default DateTimePicker;
