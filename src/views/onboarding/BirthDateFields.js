import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/spacing';
import {LIMITED_FONT_SCALE} from '../../assets/type';
import AppText from '../parts/AppText';
import Row from '../parts/Row';
import TextBox from '../parts/TextBox';

const PARTS = [
  {name: 'day', label: 'Day', next: 'month'},
  {name: 'month', label: 'Month', next: 'year'},
  {name: 'year', label: 'Year'},
];

// `value` is `{day, month, year}`, as typed. `onChange` gets the part that changed.
const BirthDateFields = ({value, onChange}) => {
  const inputs = useRef({});

  const change = ({name, next}, text) => {
    onChange({[name]: text});
    // An iPhone's number pad has no Next key.
    if (next && text.trim().length === 2) {
      inputs.current[next].focus();
    }
  };

  return (
    <Row gap="small">
      {PARTS.map(part => (
        <View key={part.name} style={styles.part}>
          <AppText
            kind="label"
            tone="muted"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {part.label}
          </AppText>
          <TextBox
            ref={input => {
              inputs.current[part.name] = input;
            }}
            aria-label={part.label}
            inputMode="numeric"
            autoComplete={`bday-${part.name}`}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            value={value[part.name]}
            onChangeText={text => change(part, text)}
          />
        </View>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  part: {flex: 1, gap: spacing.tiny},
});

export default BirthDateFields;
