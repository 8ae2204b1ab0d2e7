import {StyleSheet} from 'react-native';
import {palette} from '../../src/assets/palette';
import Line from '../../src/views/parts/Line';
import Words from '../../src/views/parts/Words';

// Shows where a network's banner would stand.
const SampleAdBanner = () => (
  <Line gap="small" style={styles.banner}>
    <Words kind="tag" tone="muted" style={styles.mark}>
      Ad
    </Words>
    <Words kind="detail" tone="muted">
      Banner space
    </Words>
  </Line>
);

const styles = StyleSheet.create({
  banner: {
    height: 50,
    justifyContent: 'center',
    backgroundColor: palette.sunken,
  },
  mark: {
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: 3,
    borderColor: palette.muted,
  },
});

export default SampleAdBanner;
