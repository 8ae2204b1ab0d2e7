import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {radius, spacing} from '../../assets/spacing';
import {themedStyles} from '../../assets/theme';
import {LIMITED_FONT_SCALE} from '../../assets/type';
import {canChat, lastActivity} from '../../matching/matchState';
import AppText from '../parts/AppText';
import Icon from '../parts/Icon';
import PeerSummary from '../parts/PeerSummary';
import Tappable from '../parts/Tappable';
import {timeOrDate} from '../wording';

// What is most worth knowing: a new message, else how to reach them, else the last word.
const summaryOf = ({
  unreadCount,
  lastMessage,
  contact,
  event,
  peerHeadline,
}) => {
  if (unreadCount > 0) {
    return lastMessage.body;
  }
  const whereWeMet = event ? `Matched at ${event.name}` : peerHeadline;
  return (
    contact.peerEmail ?? contact.peerPhone ?? lastMessage?.body ?? whereWeMet
  );
};

const ConnectionRow = ({match, now, isFirst, isLast}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const {peerKey, peerName, unreadCount} = match;
  const summary = summaryOf(match);
  const hasChat = canChat(match) || match.messageCount > 0;
  const isUnread = unreadCount > 0;

  return (
    <Tappable
      aria-label={[peerName, isUnread && `${unreadCount} unread`, summary]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate(hasChat ? 'chat' : 'match', {peerKey})}
      style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <PeerSummary match={match} detail={summary}>
        <View style={styles.marks}>
          <AppText
            kind="caption"
            tone="muted"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {timeOrDate(lastActivity(match), now)}
          </AppText>
          {isUnread && (
            <AppText
              kind="tag"
              tone="onPrimary"
              isCentred
              style={styles.unread}>
              {unreadCount}
            </AppText>
          )}
          {!isUnread && match.contact.revealedAt && (
            <Icon name="contact-mail" size={18} tone="success" />
          )}
        </View>
      </PeerSummary>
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
  marks: {alignItems: 'flex-end', gap: spacing.tiny},
  unread: {
    minWidth: 20,
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.panel,
    backgroundColor: palette.primary,
  },
}));

export default ConnectionRow;
