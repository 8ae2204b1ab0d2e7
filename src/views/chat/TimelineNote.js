import {StyleSheet} from 'react-native';
import {spacing} from '../../assets/spacing';
import AppText from '../parts/AppText';

// A line between the messages that neither person wrote.
const TimelineNote = props => (
  <AppText
    kind="caption"
    tone="muted"
    isCentred
    style={styles.note}
    {...props}
  />
);

const styles = StyleSheet.create({
  note: {paddingVertical: spacing.tiny},
});

export default TimelineNote;
