import {useNavigation} from '@react-navigation/native';
import {View, useWindowDimensions} from 'react-native';
import {radius, spacing} from '../../assets/spacing';
import {themedStyles} from '../../assets/theme';
import {LIMITED_FONT_SCALE} from '../../assets/type';
import {lastActivity} from '../../matching/matchState';
import {maskObscenity} from '../../utils/maskObscenity';
import AppText from '../parts/AppText';
import PeerSummary from '../parts/PeerSummary';
import Tappable from '../parts/Tappable';
import {timeOrDate} from '../wording';
import MatchStatus, {statusLabel} from './MatchStatus';
import {hasChat} from './search';

const AVATAR_SIZE = 48;

// What is most worth knowing: a new message, else how to reach them, else the
// last message, else where the two met.
const summaryOf = ({unreadCount, lastMessage, contact, event}) => {
  if (unreadCount > 0) {
    return lastMessage.body;
  }
  const whereWeMet = event && `Matched at ${maskObscenity(event.name)}`;
  return (
    contact.peerEmail ?? contact.peerPhone ?? lastMessage?.body ?? whereWeMet
  );
};

const ConnectionRow = ({match, now, isFirst, isLast}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const {peerKey, peerName, peerHeadline} = match;
  const hasLargeText = useWindowDimensions().fontScale > LIMITED_FONT_SCALE;
  const summary = summaryOf(match);
  const spoken = [
    peerName,
    statusLabel(match, now),
    maskObscenity(peerHeadline),
    summary,
  ];

  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate(hasChat(match) ? 'chat' : 'match', {peerKey})
      }
      style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <PeerSummary match={match}>
        <AppText
          kind="caption"
          tone="muted"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.time}>
          {timeOrDate(lastActivity(match), now)}
        </AppText>
      </PeerSummary>
      <View style={[styles.latest, !hasLargeText && styles.underName]}>
        {summary && (
          <AppText
            kind="detail"
            tone={match.unreadCount > 0 ? 'text' : 'muted'}
            numberOfLines={1}>
            {summary}
          </AppText>
        )}
        <MatchStatus match={match} now={now} />
      </View>
    </Tappable>
  );
};

const useStyles = themedStyles(palette => ({
  row: {
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
    backgroundColor: palette.surface,
  },
  first: {
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  last: {
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
  },
  time: {flexShrink: 0, alignSelf: 'flex-start', marginTop: spacing.small},
  latest: {gap: 2},
  underName: {marginLeft: AVATAR_SIZE + spacing.medium},
}));

export default ConnectionRow;
