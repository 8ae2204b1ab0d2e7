import {useSelector} from 'react-redux';
import {startAfresh} from '../../redux/actions/accountActions';
import {restoreSession} from '../../redux/actions/sessionActions';
import {selectSessionStatus} from '../../redux/reducers/sessionReducer';
import {useDialog} from '../hooks/useDialog';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import BrandPage from '../parts/BrandPage';
import ConfirmDialog from '../parts/ConfirmDialog';
import Panel from '../parts/Panel';
import TitleAndDetail from '../parts/TitleAndDetail';

const CAUSES = {
  openFailed:
    'Nothing has been erased. Check that the phone has free space, or restart it.',
  keyMissing:
    'This phone no longer has the key that your matches and chats were encrypted with.',
};

const OpenFailedScreen = () => {
  const status = useSelector(selectSessionStatus);
  const {run, isBusy} = useTask();
  const dialog = useDialog();
  return (
    <BrandPage>
      <Panel>
        <TitleAndDetail
          title="Earshot could not open your data"
          detail={CAUSES[status]}
        />
        <ActionButton
          label="Try again"
          isBusy={isBusy}
          onPress={() => run(restoreSession())}
        />
        {status === 'keyMissing' && (
          <ActionButton
            kind="link"
            label="Start afresh"
            onPress={dialog.open}
          />
        )}
      </Panel>
      <ConfirmDialog
        {...dialog.props}
        title="Start afresh?"
        text="This erases the matches and chats on this phone. Your account and profile stay."
        confirmLabel="Erase"
        onConfirm={() => run(startAfresh())}
      />
    </BrandPage>
  );
};

export default OpenFailedScreen;
