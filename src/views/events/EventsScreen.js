import {FlatList} from 'react-native';
import {useSelector} from 'react-redux';
import {hasEnded, latestFirst} from '../../matching/anchors';
import {selectEventLink} from '../../redux/reducers/eventLinkReducer';
import {selectListedEvents} from '../../redux/reducers/eventReducer';
import {useNow} from '../hooks/useNow';
import EmptyState from '../parts/EmptyState';
import MenuRow from '../parts/MenuRow';
import RowGroup from '../parts/RowGroup';
import ScreenFrame from '../parts/ScreenFrame';
import {scrolling} from '../parts/scrolling';
import TitleBar from '../parts/TitleBar';
import EventCard from './EventCard';
import EventLinkPanel from './EventLinkPanel';
import UnlockForm from './UnlockForm';

// Current and coming events first, the soonest on top, and then past ones. An
// organiser's own past events are in the console.
const inListOrder = (events, now) => {
  const isPast = event => event.cancelledAt || hasEnded(event, now);
  const sorted = latestFirst(events);
  return [
    ...sorted.filter(event => !isPast(event)).reverse(),
    ...sorted.filter(event => isPast(event) && !event.isOwn),
  ];
};

const EventsScreen = ({navigation}) => {
  const events = inListOrder(useSelector(selectListedEvents), useNow());
  const link = useSelector(selectEventLink);
  const hasLink = link.status !== 'none';

  return (
    <ScreenFrame>
      <TitleBar title="Events" isRoot />
      <FlatList
        // A link starts the list afresh at its top, where the question is.
        key={String(hasLink)}
        {...scrolling}
        data={events}
        keyExtractor={event => event.eventId}
        renderItem={({item}) => <EventCard event={item} />}
        ListHeaderComponent={
          hasLink ? <EventLinkPanel link={link} /> : <UnlockForm />
        }
        ListEmptyComponent={
          !hasLink && (
            <EmptyState
              icon="event"
              title="No unlocked events"
              text="Public events need no code. They show here and on Radar when you walk in."
            />
          )
        }
        ListFooterComponent={
          <RowGroup>
            <MenuRow
              icon="podcasts"
              label="Organiser console"
              leadsOn
              onPress={() => navigation.navigate('organiser')}
            />
          </RowGroup>
        }
      />
    </ScreenFrame>
  );
};

export default EventsScreen;
