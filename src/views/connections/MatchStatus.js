import {matchStatus} from '../../matching/matchStatus';
import IconLabel from '../parts/IconLabel';

// What waits for the user is in the accent colour.
const LOOKS = {
  unread: {icon: 'mark-chat-unread', tone: 'accent'},
  wantsToChat: {text: 'Wants to chat', icon: 'waving-hand', tone: 'accent'},
  theyOffered: {text: 'Contact offered', icon: 'contact-mail', tone: 'accent'},
  failed: {text: 'A message failed', icon: 'error-outline', tone: 'danger'},
  asked: {text: 'You asked to chat', icon: 'schedule', tone: 'muted'},
  offerQueued: {
    text: 'Your offer has not arrived',
    icon: 'schedule',
    tone: 'muted',
  },
  swapped: {text: 'Contacts swapped', icon: 'contact-mail', tone: 'success'},
  weOffered: {
    text: 'Waiting for their contact',
    icon: 'schedule',
    tone: 'muted',
  },
  chatting: {text: 'Chat open', icon: 'chat-bubble-outline', tone: 'muted'},
  declined: {text: 'Declined', icon: 'do-not-disturb', tone: 'muted'},
  new: {text: 'New', icon: 'auto-awesome', tone: 'success'},
};

// Where things stand with a match, in words, or null when there is nothing to say.
const statusLabel = (match, now) => {
  const status = matchStatus(match, now);
  if (status === 'unread') {
    return `${match.unreadCount} unread`;
  }
  return status && LOOKS[status].text;
};

const MatchStatus = ({match, now, style}) => {
  const status = matchStatus(match, now);
  return (
    status && (
      <IconLabel
        {...LOOKS[status]}
        text={statusLabel(match, now)}
        style={style}
      />
    )
  );
};

export {statusLabel};
export default MatchStatus;
