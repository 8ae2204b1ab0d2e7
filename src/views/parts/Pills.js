import {View} from 'react-native';
import {radius, spacing} from '../../assets/spacing';
import {themedStyles} from '../../assets/theme';
import AppText from './AppText';
import Row from './Row';

// Tags to read, or with `isMuted`, interests.
const Pills = ({labels, isMuted, children}) => {
  const styles = useStyles();
  return (
    <Row gap="small" wraps>
      {labels.map(label => (
        <View key={label} style={[styles.pill, isMuted && styles.muted]}>
          <AppText kind="tag" tone={isMuted ? 'text' : 'tagText'}>
            {label}
          </AppText>
        </View>
      ))}
      {children}
    </Row>
  );
};

const useStyles = themedStyles(palette => ({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.medium,
    paddingVertical: 6,
    borderRadius: radius.bubble,
    backgroundColor: palette.tagFill,
  },
  muted: {backgroundColor: palette.sunken},
}));

export default Pills;
