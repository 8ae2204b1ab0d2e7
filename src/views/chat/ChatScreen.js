import {StyleSheet} from 'react-native';
import {swapStage} from '../../chat/contacts';
import {canChat} from '../../matching/matchState';
import PeerMenu from '../connections/PeerMenu';
import {withMatch} from '../connections/withMatch';
import ActionButton from '../parts/ActionButton';
import Row from '../parts/Row';
import ScreenFrame from '../parts/ScreenFrame';
import TitleBar from '../parts/TitleBar';
import ChatInput from './ChatInput';
import ClosedNotice from './ClosedNotice';
import DeliveryNotice from './DeliveryNotice';
import ShareContactButton from './ShareContactButton';
import Timeline from './Timeline';

const ChatScreen = ({navigation, match, isInRange, obstacle}) => {
  const {peerKey} = match;
  const isOpen = canChat(match);
  const notice = isOpen ? (
    !isInRange && <DeliveryNotice match={match} obstacle={obstacle} />
  ) : (
    <ClosedNotice match={match} isInRange={isInRange} />
  );

  return (
    <ScreenFrame tone="surface">
      <TitleBar
        title={match.peerName}
        subtitle={isInRange ? 'In range' : (obstacle?.title ?? 'Out of range')}>
        <PeerMenu match={match} />
      </TitleBar>
      {isOpen && (
        <Row wraps style={styles.actions}>
          <ActionButton
            kind="link"
            icon="emoji-people"
            label="Find each other"
            onPress={() =>
              navigation.navigate('findEachOther', {peerKey}, {pop: true})
            }
          />
          {swapStage(match) === null && (
            <ShareContactButton
              peerKey={peerKey}
              kind="link"
              icon="contact-mail"
              label="Share contact"
            />
          )}
        </Row>
      )}
      <Timeline isInRange={isInRange} match={match} notice={notice} />
      {isOpen && <ChatInput peerKey={peerKey} />}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  actions: {justifyContent: 'space-evenly', rowGap: 0},
});

export default withMatch(ChatScreen);
