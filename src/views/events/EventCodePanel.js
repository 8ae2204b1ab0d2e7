import {useState} from 'react';
import {useSelector} from 'react-redux';
import {renewEventCode} from '../../redux/actions/organiserActions';
import {selectEventCode} from '../../redux/reducers/organiserReducer';
import {useDialog} from '../hooks/useDialog';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import ConfirmDialog from '../parts/ConfirmDialog';
import Notice from '../parts/Notice';
import Panel from '../parts/Panel';
import TitleAndDetail from '../parts/TitleAndDetail';
import Invite from './Invite';

const EventCodePanel = ({event, isStale, onRenewFailed}) => {
  const code = useSelector(state => selectEventCode(state, event.id));
  const dialog = useDialog();
  const {run, isBusy} = useTask();
  const [hasRenewFailed, setHasRenewFailed] = useState(false);

  const renew = async () => {
    const hasWorked = await run(renewEventCode(event.id));
    setHasRenewFailed(!hasWorked);
    // The server may have replaced the code even so.
    if (!hasWorked) {
      onRenewFailed();
    }
  };

  return (
    <Panel>
      {hasRenewFailed && isStale && (
        <Notice text="This code may have been replaced. Go online before you show it." />
      )}
      {code ? (
        <Invite event={event} code={code} />
      ) : (
        <TitleAndDetail
          title="This phone has no code to share"
          detail="A code shows only on the phone that received it, and stops when a new one is made. Share it from there, or make a new one here."
        />
      )}
      <ActionButton
        kind={code ? 'link' : 'outline'}
        label="New code"
        isBusy={isBusy}
        onPress={dialog.open}
      />
      <ConfirmDialog
        {...dialog.props}
        kind="solid"
        title="Make a new code?"
        text="The old code, link and QR code stop working. People who have already unlocked the event stay in."
        confirmLabel="Make a new code"
        onConfirm={renew}
      />
    </Panel>
  );
};

export default EventCodePanel;
