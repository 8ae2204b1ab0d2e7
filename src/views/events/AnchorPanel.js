import {MINUTE} from '@earshot/contract/time';
import {useSelector} from 'react-redux';
import {removeAnchor} from '../../redux/actions/organiserActions';
import {selectWasAnchorHeard} from '../../redux/reducers/organiserReducer';
import {selectAnchorHeardAt} from '../../redux/reducers/radioReducer';
import {useDialog} from '../hooks/useDialog';
import {useNow} from '../hooks/useNow';
import {useTask} from '../hooks/useTask';
import ConfirmDialog from '../parts/ConfirmDialog';
import IconButton from '../parts/IconButton';
import InfoRow from '../parts/InfoRow';
import Panel from '../parts/Panel';
import {timeOrDate} from '../wording';
import BeaconSignal from './BeaconSignal';
import CopyableValue from './CopyableValue';

const signalOf = ({heardAt, wasEverHeard, now}) => {
  if (!heardAt) {
    return {
      icon: 'sensors-off',
      text: wasEverHeard
        ? 'Set up, but not heard now'
        : "Not heard yet. Copy the namespace into the beacon's own app.",
    };
  }
  return now - heardAt < MINUTE
    ? {icon: 'check-circle', text: 'Heard just now', tone: 'success'}
    : {icon: 'schedule', text: `Last heard ${timeOrDate(heardAt, now)}`};
};

const AnchorPanel = ({eventId, anchor: {id, label, namespace}}) => {
  const now = useNow();
  const heardAt = useSelector(state => selectAnchorHeardAt(state, namespace));
  const wasEverHeard = useSelector(state =>
    selectWasAnchorHeard(state, {eventId, namespace}),
  );
  const dialog = useDialog();
  const {run} = useTask();

  return (
    <Panel>
      <InfoRow icon="podcasts" title={label}>
        <IconButton
          icon="delete"
          label={`Remove ${label}`}
          onPress={dialog.open}
        />
      </InfoRow>
      <CopyableValue label="Namespace" value={namespace.toUpperCase()} />
      <CopyableValue label="Beacon ID" value={id.toUpperCase()} />
      <BeaconSignal signal={signalOf({heardAt, wasEverHeard, now})} />
      <ConfirmDialog
        {...dialog.props}
        title="Remove this beacon?"
        text="Switch it off too. Phones that have unlocked the event go on recognising it."
        confirmLabel="Remove"
        onConfirm={() => run(removeAnchor(eventId, id))}
      />
    </Panel>
  );
};

export default AnchorPanel;
