import {FlatList, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {spacing} from '../../assets/spacing';
import {selectOwnEvent} from '../../redux/reducers/organiserReducer';
import IconButton from '../parts/IconButton';
import MenuRow from '../parts/MenuRow';
import Notice from '../parts/Notice';
import Page from '../parts/Page';
import Panel from '../parts/Panel';
import RowGroup from '../parts/RowGroup';
import ScreenFrame from '../parts/ScreenFrame';
import {scrolling} from '../parts/scrolling';
import TitleBar from '../parts/TitleBar';
import AnchorPanel from './AnchorPanel';
import DeleteEventRow from './DeleteEventRow';
import EventCodePanel from './EventCodePanel';
import EventSummary from './EventSummary';
import MatchCount from './MatchCount';

const OwnEventScreen = ({navigation, route}) => {
  const {eventId} = route.params;
  const event = useSelector(state => selectOwnEvent(state, eventId));
  const open = screen => navigation.navigate(screen, {eventId});

  if (!event) {
    return (
      <Page title="Event">
        <Notice text="This event has been deleted." />
      </Page>
    );
  }

  const header = (
    <>
      <Panel>
        <EventSummary event={event} />
        <MatchCount eventId={eventId} />
      </Panel>
      <EventCodePanel event={event} />
    </>
  );

  return (
    <ScreenFrame>
      <TitleBar title={event.isPrivate ? 'Private event' : 'Public event'}>
        <IconButton
          icon="edit"
          label="Edit event"
          tone="onPrimary"
          onPress={() => open('eventForm')}
        />
      </TitleBar>
      <FlatList
        {...scrolling}
        data={event.anchors}
        renderItem={({item}) => <AnchorPanel eventId={eventId} anchor={item} />}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <Notice text="Phones see this event only near one of its anchors, and it has none yet." />
        }
        ListFooterComponent={
          <RowGroup>
            <MenuRow
              icon="add"
              label="Add an anchor"
              tone="accent"
              onPress={() => open('newAnchor')}
            />
            <DeleteEventRow eventId={eventId} />
          </RowGroup>
        }
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  header: {gap: spacing.medium},
});

export default OwnEventScreen;
