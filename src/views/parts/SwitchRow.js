import {StyleSheet, Switch, View} from 'react-native';
import {usePalette} from '../../assets/theme';
import MenuRow from './MenuRow';

// The whole row is the control, since a switch alone is too small for a thumb.
const SwitchRow = ({isOn, onChange, ...props}) => {
  const palette = usePalette();
  return (
    <MenuRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      {...props}>
      <View aria-hidden style={styles.picture}>
        <Switch
          value={isOn}
          trackColor={{false: palette.outline, true: palette.primary}}
          thumbColor={palette.onPrimary}
        />
      </View>
    </MenuRow>
  );
};

const styles = StyleSheet.create({
  picture: {pointerEvents: 'none'},
});

export default SwitchRow;
