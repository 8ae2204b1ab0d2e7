import {useSelector} from 'react-redux';
import {shareText} from '../../redux/actions/deviceActions';
import {renewEventCode} from '../../redux/actions/organiserActions';
import {selectEventCode} from '../../redux/reducers/organiserReducer';
import {useDialog} from '../hooks/useDialog';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import ButtonRow from '../parts/ButtonRow';
import ConfirmDialog from '../parts/ConfirmDialog';
import Panel from '../parts/Panel';
import TitleAndDetail from '../parts/TitleAndDetail';
import CopyableValue from './CopyableValue';

const EventCodePanel = ({event}) => {
  const code = useSelector(state => selectEventCode(state, event.id));
  const dialog = useDialog();
  const {run, isBusy} = useTask();
  const share = () =>
    run(
      shareText(
        `To join ${event.name} in Earshot, open Events and enter the code ${code}`,
      ),
    );

  return (
    <Panel>
      {code ? (
        <CopyableValue label="Event code" value={code} kind="title" />
      ) : (
        <TitleAndDetail
          title="Event code"
          detail="Only the phone that made the code has it. Make a new one to see it here."
        />
      )}
      <ButtonRow>
        <ActionButton
          kind="outline"
          label="New code"
          disabled={isBusy}
          onPress={dialog.open}
        />
        {code && <ActionButton icon="share" label="Share" onPress={share} />}
      </ButtonRow>
      <ConfirmDialog
        {...dialog.props}
        kind="solid"
        title="Make a new code?"
        text="The old code stops working. People who have already entered it stay in."
        confirmLabel="Make a new code"
        onConfirm={() => run(renewEventCode(event.id))}
      />
    </Panel>
  );
};

export default EventCodePanel;
