import {StyleSheet} from 'react-native';
import Icon from './Icon';
import Tappable from './Tappable';

const IconButton = ({icon, label, tone, style, ...props}) => (
  <Tappable aria-label={label} style={[styles.button, style]} {...props}>
    <Icon name={icon} tone={tone} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: {alignItems: 'center'},
});

export default IconButton;
