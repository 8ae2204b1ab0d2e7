import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';
import {usePalette} from '../../assets/theme';

// Icons only decorate. Their meaning is in the text or the label beside them.
const Icon = ({name, size = 24, tone = 'muted'}) => {
  const palette = usePalette();
  return (
    <MaterialIcons name={name} size={size} color={palette[tone]} aria-hidden />
  );
};

export default Icon;
