import {radius, spacing} from '../../assets/spacing';
import {themedStyles} from '../../assets/theme';
import {copyText} from '../../redux/actions/deviceActions';
import {useTask} from '../hooks/useTask';
import AppText from './AppText';
import Tappable from './Tappable';

const COPY_ACTION = [{name: 'longpress', label: 'Copy'}];

const SpeechBubble = ({text, footnote, isOwn}) => {
  const styles = useStyles();
  const {run} = useTask();
  const copy = () => run(copyText(text));
  return (
    <Tappable
      role="listitem"
      onLongPress={copy}
      accessibilityActions={COPY_ACTION}
      onAccessibilityAction={copy}
      style={[styles.bubble, isOwn && styles.own]}>
      <AppText tone={isOwn ? 'onPrimary' : 'text'} style={styles.text}>
        {text}
      </AppText>
      <AppText
        kind="caption"
        tone={isOwn ? 'onPrimary' : 'muted'}
        style={styles.footnote}>
        {footnote}
      </AppText>
    </Tappable>
  );
};

const useStyles = themedStyles(palette => ({
  bubble: {
    alignSelf: 'flex-start',
    gap: spacing.tiny,
    maxWidth: '85%',
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radius.bubble,
    backgroundColor: palette.surface,
  },
  own: {alignSelf: 'flex-end', backgroundColor: palette.primary},
  text: {textAlign: 'auto'},
  footnote: {textAlign: 'right'},
}));

export default SpeechBubble;
