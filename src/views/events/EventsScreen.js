import {FlatList} from 'react-native';
import {useSelector} from 'react-redux';
import {selectUnlockedEvents} from '../../redux/reducers/eventReducer';
import EmptyState from '../parts/EmptyState';
import ScreenFrame from '../parts/ScreenFrame';
import {scrolling} from '../parts/scrolling';
import TitleBar from '../parts/TitleBar';
import UnlockedEvent from './UnlockedEvent';
import UnlockForm from './UnlockForm';

const EventsScreen = () => (
  <ScreenFrame>
    <TitleBar title="Events" isRoot />
    <FlatList
      {...scrolling}
      data={useSelector(selectUnlockedEvents)}
      keyExtractor={event => event.eventId}
      renderItem={({item}) => <UnlockedEvent event={item} />}
      ListHeaderComponent={UnlockForm}
      ListEmptyComponent={
        <EmptyState
          icon="event"
          title="No unlocked events"
          text="Public events need no code. Radar names them when you walk in."
        />
      }
    />
  </ScreenFrame>
);

export default EventsScreen;
