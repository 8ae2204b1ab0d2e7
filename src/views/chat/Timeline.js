import {StyleSheet, View} from 'react-native';
import {radius, spacing} from '../../assets/spacing';
import {swapStage} from '../../chat/contacts';
import {canChat} from '../../matching/matchState';
import {useNow} from '../hooks/useNow';
import ActionButton from '../parts/ActionButton';
import BubbleList from '../parts/BubbleList';
import EmptyState from '../parts/EmptyState';
import {isolated, plural} from '../wording';
import ContactOffer from './ContactOffer';
import MessageRow from './MessageRow';
import {dayHeading, placeInTime} from './messageTimes';
import SwappedContact from './SwappedContact';
import TimelineNote from './TimelineNote';
import {useConversation} from './useConversation';
import {useScrollToNewest} from './useScrollToNewest';

// The notice scrolls with the messages, so that it leaves room for the keyboard.
const Timeline = ({match, isInRange, notice}) => {
  const now = useNow();
  const {messages, loadOlder} = useConversation(match);
  const {listProps, unseenCount, scrollToNewest} = useScrollToNewest(
    messages[0],
  );
  const {contact, messageCount, nameChanges} = match;
  const placed = placeInTime(messages, now);
  const stage = swapStage(match);
  const isOfferOpen = stage !== null && stage !== 'revealed';
  const maySuggest = stage === null && canChat(match) && isInRange;
  const swapPosition =
    placed.filter(({placedAt}) => placedAt > contact.revealedAt).at(-1)
      ?.position ?? messageCount;

  // What happened between this position's message and the one before it.
  const renderEventsBefore = position => (
    <>
      {nameChanges
        .filter(change => change.position === position)
        .map(({from, to}, index) => (
          <TimelineNote key={index}>
            {`${isolated(from)} changed their name to ${isolated(to)}`}
          </TimelineNote>
        ))}
      {maySuggest && position === contact.suggestionPosition && (
        <ContactOffer match={match} stage="suggested" />
      )}
      {contact.revealedAt !== null && position === swapPosition && (
        <SwappedContact match={match} />
      )}
    </>
  );

  const renderMessage = ({item: message}) => {
    const heading = dayHeading(message, now);
    return (
      <View style={styles.row}>
        {renderEventsBefore(message.position)}
        {heading && <TimelineNote role="heading">{heading}</TimelineNote>}
        <MessageRow match={match} message={message} />
      </View>
    );
  };

  return (
    <View style={styles.timeline}>
      <BubbleList
        {...listProps}
        aria-label="Messages"
        data={placed}
        keyExtractor={message => String(message.position)}
        renderItem={renderMessage}
        onEndReached={loadOlder}
        last={
          <>
            {renderEventsBefore(messageCount)}
            {isOfferOpen && <ContactOffer match={match} stage={stage} />}
            {notice}
          </>
        }
        empty={
          messageCount === 0 &&
          canChat(match) && (
            <EmptyState
              icon="forum"
              title="Say hello"
              text="Messages go straight to their phone over Bluetooth, encrypted."
            />
          )
        }
      />
      {unseenCount > 0 && (
        <ActionButton
          kind="outline"
          icon="arrow-downward"
          label={plural(unseenCount, 'new message')}
          onPress={scrollToNewest}
          style={styles.unseen}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  timeline: {flex: 1},
  row: {gap: spacing.small},
  unseen: {
    position: 'absolute',
    bottom: spacing.medium,
    alignSelf: 'center',
    borderRadius: radius.round,
  },
});

export default Timeline;
