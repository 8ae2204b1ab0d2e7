import {useState} from 'react';
import {TextInput} from 'react-native';
import {TOUCH_SIZE, radius, spacing} from '../../assets/spacing';
import {themedStyles, usePalette} from '../../assets/theme';
import {type} from '../../assets/type';
import Icon from './Icon';
import Row from './Row';

// An input in its frame. Children stand at its end.
const TextBox = ({icon, hasError, frameStyle, style, children, ...props}) => {
  const palette = usePalette();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      gap="small"
      style={[
        styles.frame,
        isFocused && styles.focused,
        hasError && styles.faulty,
        frameStyle,
      ]}>
      {icon && <Icon name={icon} />}
      <TextInput
        placeholderTextColor={palette.muted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, style]}
        {...props}
      />
      {children}
    </Row>
  );
};

const useStyles = themedStyles(palette => ({
  frame: {
    paddingLeft: spacing.medium,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  // Not the primary colour, which is too like the colour of an error.
  focused: {borderColor: palette.text},
  faulty: {borderColor: palette.danger},
  input: {
    ...type.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingLeft: 0,
    paddingRight: spacing.small,
    paddingVertical: spacing.medium,
    color: palette.text,
  },
}));

export default TextBox;
