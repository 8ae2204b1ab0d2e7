import {useSelector} from 'react-redux';
import {canChat} from '../../matching/matchState';
import {selectIsStealth} from '../../redux/reducers/preferenceReducer';
import {selectObstacle} from '../../redux/selectors';
import PeerMenu from '../connections/PeerMenu';
import {withMatch} from '../connections/withMatch';
import ActionButton from '../parts/ActionButton';
import IconButton from '../parts/IconButton';
import Notice from '../parts/Notice';
import ScreenFrame from '../parts/ScreenFrame';
import TitleBar from '../parts/TitleBar';
import {OBSTACLES} from '../radar/obstacles';
import ChatInput from './ChatInput';
import ShareContactButton from './ShareContactButton';
import Timeline from './Timeline';

const whyMessagesWait = ({isStealth, obstacle, isInRange}) => {
  if (isStealth) {
    return 'Stealth is on. Messages will go when you are visible again.';
  }
  if (isInRange) {
    return null;
  }
  return obstacle
    ? `${OBSTACLES[obstacle].title}. Messages wait until Radar is scanning again.`
    : 'Messages wait for up to 24 hours, and go when you are near each other again.';
};

const ChatScreen = ({navigation, match, isInRange}) => {
  const {peerKey, contact} = match;
  const isOpen = canChat(match);
  const delay = whyMessagesWait({
    isInRange,
    isStealth: useSelector(selectIsStealth),
    obstacle: useSelector(selectObstacle),
  });
  const open = screen => navigation.navigate(screen, {peerKey}, {pop: true});

  const notice = isOpen ? (
    delay && <Notice icon="schedule" text={delay} />
  ) : (
    <Notice text="This chat is closed until a new request is accepted.">
      <ActionButton label="Go to the match" onPress={() => open('match')} />
    </Notice>
  );

  return (
    <ScreenFrame tone="surface">
      <TitleBar
        title={match.peerName}
        subtitle={isInRange ? 'In range' : 'Out of range'}>
        {isOpen && (
          <IconButton
            icon="emoji-people"
            label="Find each other"
            tone="onPrimary"
            onPress={() => open('findEachOther')}
          />
        )}
        <PeerMenu match={match} />
      </TitleBar>
      {isOpen && !contact.selfOffered && !contact.peerOffered && (
        <ShareContactButton
          peerKey={peerKey}
          kind="link"
          icon="contact-mail"
          label="Share contact"
        />
      )}
      <Timeline match={match} notice={notice} />
      {isOpen && <ChatInput peerKey={peerKey} />}
    </ScreenFrame>
  );
};

export default withMatch(ChatScreen);
