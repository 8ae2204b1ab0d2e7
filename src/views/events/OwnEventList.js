import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {ActivityIndicator, FlatList} from 'react-native';
import {useSelector} from 'react-redux';
import {usePalette} from '../../assets/theme';
import {fetchOwnEvents} from '../../redux/actions/organiserActions';
import {selectIsOnline} from '../../redux/reducers/deviceReducer';
import {selectOwnEvents} from '../../redux/reducers/organiserReducer';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import EmptyState from '../parts/EmptyState';
import Icon from '../parts/Icon';
import IconButton from '../parts/IconButton';
import OfflineNotice from '../parts/OfflineNotice';
import Panel from '../parts/Panel';
import ScreenFrame from '../parts/ScreenFrame';
import {scrolling} from '../parts/scrolling';
import Tappable from '../parts/Tappable';
import TitleBar from '../parts/TitleBar';
import EventSummary from './EventSummary';

const OwnEventList = () => {
  const palette = usePalette();
  const navigation = useNavigation();
  const events = useSelector(selectOwnEvents);
  const isOnline = useSelector(selectIsOnline);
  const {run, isBusy} = useTask();
  const createEvent = () => navigation.navigate('eventForm', {});

  useEffect(() => {
    if (isOnline) {
      run(fetchOwnEvents());
    }
  }, [isOnline, run]);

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

  const empty = isBusy ? (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={palette.accent}
    />
  ) : (
    <EmptyState
      icon="event"
      title="No events yet"
      text="Create one, then add a beacon as its anchor.">
      <ActionButton label="Create an event" onPress={createEvent} />
    </EmptyState>
  );

  return (
    <ScreenFrame>
      <TitleBar title="Organiser console">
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
          !isOnline && (
            <OfflineNotice text="Changes need a connection. You can still check your beacons." />
          )
        }
        ListEmptyComponent={empty}
      />
    </ScreenFrame>
  );
};

export default OwnEventList;
