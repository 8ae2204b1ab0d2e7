import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import {Pressable, Text, View} from 'react-native';
import {themedStyles} from '../assets/theme';

// Android has one dialog for the date and another for the time.
const PARTS = [
  {mode: 'date', format: 'ddd D MMM YYYY'},
  {mode: 'time', format: 'HH:mm'},
];

const DateTimePicker = ({label, value, onChange}) => {
  const styles = useStyles();

  const openDialog = mode =>
    DateTimePickerAndroid.open({
      mode,
      is24Hour: true,
      value: new Date(value),
      onValueChange: (event, date) => onChange(date.getTime()),
    });

  return (
    <View style={styles.row}>
      {PARTS.map(({mode, format}) => {
        const text = dayjs(value).format(format);
        return (
          <Pressable
            key={mode}
            accessibilityRole="button"
            accessibilityLabel={`${label}, ${mode}`}
            accessibilityValue={{text}}
            onPress={() => openDialog(mode)}
            style={({pressed}) => [styles.part, pressed && styles.pressed]}>
            <Text style={styles.text}>{text}</Text>
          </Pressable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  part: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  pressed: {backgroundColor: palette.sunken},
  text: {fontSize: 16, color: palette.text},
}));

export default DateTimePicker;
