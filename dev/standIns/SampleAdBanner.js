import {themedStyles} from '../../src/assets/theme';
import AppText from '../../src/views/parts/AppText';
import Row from '../../src/views/parts/Row';

// Shows where a network's banner would stand, and what consent changes. Like a
// real one, it has a fixed size.
const SampleAdBanner = ({hasConsent}) => {
  const styles = useStyles();
  return (
    <Row gap="small" style={styles.banner}>
      <AppText
        kind="tag"
        tone="muted"
        allowFontScaling={false}
        style={styles.mark}>
        Ad
      </AppText>
      <AppText kind="detail" tone="muted" allowFontScaling={false}>
        {hasConsent ? 'Sample, personalised' : 'Sample, not personalised'}
      </AppText>
    </Row>
  );
};

const useStyles = themedStyles(palette => ({
  banner: {
    height: 50,
    justifyContent: 'center',
    backgroundColor: palette.sunken,
  },
  mark: {
    flexShrink: 0,
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: 3,
    borderColor: palette.muted,
  },
}));

export default SampleAdBanner;
