import {View} from 'react-native';
import {swapStage} from '../../chat/contacts';
import {useNow} from '../hooks/useNow';
import BubbleList from '../parts/BubbleList';
import EmptyState from '../parts/EmptyState';
import {dayName, isSameDay} from '../wording';
import ContactSwap from './ContactSwap';
import MessageRow from './MessageRow';
import {useConversation} from './useConversation';

// The notice scrolls with the messages, so that it leaves room for the keyboard.
const Timeline = ({match, notice}) => {
  const now = useNow();
  const {messages, loadOlder} = useConversation(match);
  const stage = swapStage(match);
  const swap = stage && <ContactSwap match={match} stage={stage} />;
  // An open swap stays at the foot. A finished one moves up with the messages.
  const firstAfterSwap =
    stage === 'revealed' &&
    messages.filter(({sentAt}) => sentAt > match.contact.revealedAt).at(-1);

  const renderMessage = ({item: message, index}) => {
    const earlier = messages[index + 1];
    const startsDay = !earlier || !isSameDay(earlier.sentAt, message.sentAt);
    return (
      <View>
        {message === firstAfterSwap && swap}
        <MessageRow
          match={match}
          message={message}
          dayLabel={startsDay && dayName(message.sentAt, now)}
        />
      </View>
    );
  };

  return (
    <BubbleList
      aria-label="Messages"
      data={messages}
      keyExtractor={message => String(message.position)}
      renderItem={renderMessage}
      onEndReached={loadOlder}
      last={
        <>
          {!firstAfterSwap && swap}
          {notice}
        </>
      }
      empty={
        match.messageCount === 0 && (
          <EmptyState
            icon="forum"
            title="Say hello"
            text="Messages go straight to their phone over Bluetooth, encrypted."
          />
        )
      }
    />
  );
};

export default Timeline;
