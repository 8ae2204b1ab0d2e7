import {Pressable, StyleSheet} from 'react-native';
import {TOUCH_SIZE} from '../../assets/spacing';
import {ignoringDoubleTaps} from './doubleTap';

// The base of every control: large enough for a thumb, and dimmed when pressed.
const Tappable = ({role = 'button', disabled, onPress, style, ...props}) => (
  <Pressable
    role={role}
    disabled={disabled}
    onPress={ignoringDoubleTaps(onPress)}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    justifyContent: 'center',
  },
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.45},
});

export default Tappable;
