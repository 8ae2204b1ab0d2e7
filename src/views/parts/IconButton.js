import {StyleSheet} from 'react-native';
import Glyph from './Glyph';
import Tappable from './Tappable';

const IconButton = ({icon, label, tone, style, ...props}) => (
  <Tappable aria-label={label} style={[styles.button, style]} {...props}>
    <Glyph name={icon} tone={tone} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: {alignItems: 'center'},
});

export default IconButton;
