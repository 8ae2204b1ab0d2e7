import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {hasEnded, isOnNow} from '../../matching/anchors';
import {forgetEvent} from '../../redux/actions/eventActions';
import {selectIsUnlocked} from '../../redux/reducers/eventReducer';
import {useDialog} from '../hooks/useDialog';
import {useNow} from '../hooks/useNow';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import ConfirmDialog from '../parts/ConfirmDialog';
import Panel from '../parts/Panel';
import Row from '../parts/Row';
import BeaconSignal from './BeaconSignal';
import EventSummary from './EventSummary';
import {maskEvent} from './maskEvent';
import SuggestedTags from './SuggestedTags';

const HEARD = {icon: 'check-circle', text: 'You are here', tone: 'success'};
const NOT_HEARD = {
  icon: 'sensors-off',
  text: 'This phone hears none of its beacons',
};

const AttendeeActions = ({event, shownName}) => {
  const {eventId, name, tags} = event;
  const navigation = useNavigation();
  const isUnlocked = useSelector(state => selectIsUnlocked(state, eventId));
  const dialog = useDialog();
  const {run} = useTask();
  const report = () =>
    navigation.navigate('reportContent', {
      kind: 'event',
      eventId,
      text: [name, ...tags].join('\n'),
    });

  return (
    <>
      {isUnlocked && (
        <ActionButton
          kind="link"
          label="Forget"
          aria-label={`Forget ${shownName}`}
          onPress={dialog.open}
        />
      )}
      {!event.cancelledAt && (
        <ActionButton
          kind="link"
          label="Report"
          aria-label={`Report ${shownName}`}
          onPress={report}
        />
      )}
      <ConfirmDialog
        {...dialog.props}
        title="Forget this event?"
        text="You will need its link or code to unlock it again. Your matches stay."
        confirmLabel="Forget"
        onConfirm={() => run(forgetEvent(eventId))}
      />
    </>
  );
};

// One event on the Events tab.
const EventCard = ({event}) => {
  const navigation = useNavigation();
  const now = useNow();
  const shown = maskEvent(event);
  const isOver = Boolean(event.cancelledAt) || hasEnded(event, now);
  const isOn = !isOver && isOnNow(event, now);

  return (
    <Panel>
      <EventSummary event={shown} />
      {isOn && <BeaconSignal signal={event.isHeard ? HEARD : NOT_HEARD} />}
      {!isOver && <SuggestedTags tags={shown.tags} />}
      {isOn && (
        <ActionButton
          kind="outline"
          label="Choose your tags"
          onPress={() => navigation.navigate('setIntent')}
        />
      )}
      <Row gap="large" wraps>
        {event.isOwn ? (
          <ActionButton
            kind="link"
            label="Manage"
            aria-label={`Manage ${shown.name}`}
            onPress={() =>
              navigation.navigate('ownEvent', {eventId: event.eventId})
            }
          />
        ) : (
          <AttendeeActions event={event} shownName={shown.name} />
        )}
      </Row>
    </Panel>
  );
};

export default EventCard;
