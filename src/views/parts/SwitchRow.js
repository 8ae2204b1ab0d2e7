import {StyleSheet, Switch, View} from 'react-native';
import {palette} from '../../assets/palette';
import MenuRow from './MenuRow';

const TRACK_COLOURS = {false: palette.outline, true: palette.primary};

// The whole row is the control, since a switch alone is too small for a thumb.
const SwitchRow = ({isOn, onChange, ...props}) => (
  <MenuRow
    role="switch"
    aria-checked={isOn}
    onPress={() => onChange(!isOn)}
    {...props}>
    <View aria-hidden style={styles.picture}>
      <Switch
        value={isOn}
        trackColor={TRACK_COLOURS}
        thumbColor={palette.surface}
      />
    </View>
  </MenuRow>
);

const styles = StyleSheet.create({
  picture: {pointerEvents: 'none'},
});

export default SwitchRow;
