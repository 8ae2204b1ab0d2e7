import {useNavigation} from '@react-navigation/native';
import {ActivityIndicator, FlatList} from 'react-native';
import {useSelector} from 'react-redux';
import {usePalette} from '../../assets/theme';
import {fetchOwnEvents} from '../../redux/actions/organiserActions';
import {selectOwnEvents} from '../../redux/reducers/organiserReducer';
import ActionButton from '../parts/ActionButton';
import EmptyState from '../parts/EmptyState';
import Icon from '../parts/Icon';
import IconButton from '../parts/IconButton';
import Panel from '../parts/Panel';
import ScreenFrame from '../parts/ScreenFrame';
import {scrolling} from '../parts/scrolling';
import Tappable from '../parts/Tappable';
import TitleBar from '../parts/TitleBar';
import EventSummary from './EventSummary';
import StaleNotice from './StaleNotice';
import {useRefresh} from './useRefresh';

const NoEvents = ({isLoading, error, retry, onCreate}) => {
  const palette = usePalette();
  if (isLoading) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={palette.accent}
      />
    );
  }
  return error ? (
    <EmptyState
      icon="cloud-off"
      title="Could not load your events"
      text={error}>
      <ActionButton label="Try again" onPress={retry} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="event"
      title="No events yet"
      text="Create one, and Earshot gives you a QR code for your slides.">
      <ActionButton label="Create an event" onPress={onCreate} />
    </EmptyState>
  );
};

const OwnEventList = () => {
  const navigation = useNavigation();
  const events = useSelector(selectOwnEvents);
  const fetching = useRefresh(fetchOwnEvents);
  const createEvent = () => navigation.navigate('eventForm', {});

  const renderEvent = ({item: event}) => (
    <Tappable
      aria-label={event.name}
      onPress={() => navigation.navigate('ownEvent', {eventId: event.id})}>
      <Panel>
        <EventSummary event={event}>
          <Icon name="chevron-right" />
        </EventSummary>
      </Panel>
    </Tappable>
  );

  return (
    <ScreenFrame>
      <TitleBar title="Your events">
        <IconButton
          icon="add"
          label="New event"
          tone="onPrimary"
          onPress={createEvent}
        />
      </TitleBar>
      <FlatList
        {...scrolling}
        data={events}
        renderItem={renderEvent}
        ListHeaderComponent={
          events.length > 0 &&
          Boolean(fetching.error) && <StaleNotice error={fetching.error} />
        }
        ListEmptyComponent={<NoEvents {...fetching} onCreate={createEvent} />}
      />
    </ScreenFrame>
  );
};

export default OwnEventList;
