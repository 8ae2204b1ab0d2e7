import {FlatList, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {spacing} from '../../assets/spacing';
import {refreshOwnEvent} from '../../redux/actions/organiserActions';
import {selectOwnEvent} from '../../redux/reducers/organiserReducer';
import ActionButton from '../parts/ActionButton';
import IconButton from '../parts/IconButton';
import Notice from '../parts/Notice';
import Page from '../parts/Page';
import Panel from '../parts/Panel';
import RowGroup from '../parts/RowGroup';
import ScreenFrame from '../parts/ScreenFrame';
import {scrolling} from '../parts/scrolling';
import TitleBar from '../parts/TitleBar';
import AnchorPanel from './AnchorPanel';
import Checklist from './Checklist';
import DeleteEventRow from './DeleteEventRow';
import EventCodePanel from './EventCodePanel';
import EventSummary from './EventSummary';
import MatchCount from './MatchCount';
import StaleNotice from './StaleNotice';
import SuggestedTags from './SuggestedTags';
import {useRefresh} from './useRefresh';

const OwnEvent = ({navigation, event}) => {
  const eventId = event.id;
  const {result, error, retry} = useRefresh(refreshOwnEvent, eventId);
  const open = screen => navigation.navigate(screen, {eventId});

  const header = (
    <>
      {Boolean(error) && <StaleNotice error={error} />}
      <Panel>
        <EventSummary event={event} />
        <SuggestedTags tags={event.tags} />
        <MatchCount
          event={event}
          count={result}
          hasFailed={Boolean(error)}
          onRecount={retry}
        />
      </Panel>
      <Checklist event={event} />
    </>
  );

  const footer = (
    <>
      <ActionButton
        kind={event.anchors.length > 0 ? 'outline' : 'solid'}
        icon="add"
        label="Add a beacon"
        onPress={() => open('newAnchor')}
      />
      <EventCodePanel
        event={event}
        isStale={Boolean(error)}
        onRenewFailed={retry}
      />
      <RowGroup>
        <DeleteEventRow eventId={eventId} />
      </RowGroup>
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
        ListHeaderComponentStyle={styles.panels}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.panels}
      />
    </ScreenFrame>
  );
};

const OwnEventScreen = ({navigation, route}) => {
  const {eventId} = route.params;
  const event = useSelector(state => selectOwnEvent(state, eventId));
  return event ? (
    <OwnEvent navigation={navigation} event={event} />
  ) : (
    <Page title="Event">
      <Notice text="This event has been deleted." />
    </Page>
  );
};

const styles = StyleSheet.create({
  panels: {gap: spacing.medium},
});

export default OwnEventScreen;
