import {forgetEvent} from '../../redux/actions/eventActions';
import {useDialog} from '../hooks/useDialog';
import {useTask} from '../hooks/useTask';
import ConfirmDialog from '../parts/ConfirmDialog';
import IconButton from '../parts/IconButton';
import Panel from '../parts/Panel';
import EventSummary from './EventSummary';

const UnlockedEvent = ({event}) => {
  const dialog = useDialog();
  const {run} = useTask();
  return (
    <Panel>
      <EventSummary event={event}>
        <IconButton
          icon="close"
          label={`Forget ${event.name}`}
          onPress={dialog.open}
        />
      </EventSummary>
      <ConfirmDialog
        {...dialog.props}
        title="Forget this event?"
        text="You will need its code to unlock it again. Your matches stay."
        confirmLabel="Forget"
        onConfirm={() => run(forgetEvent(event.eventId))}
      />
    </Panel>
  );
};

export default UnlockedEvent;
