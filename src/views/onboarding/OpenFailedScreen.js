import {useSelector} from 'react-redux';
import {startAfresh} from '../../redux/actions/accountActions';
import {restoreSession, signOut} from '../../redux/actions/sessionActions';
import {selectOpenFailure} from '../../redux/reducers/sessionReducer';
import {useDialog} from '../hooks/useDialog';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import BrandPage from '../parts/BrandPage';
import ButtonRow from '../parts/ButtonRow';
import ConfirmDialog from '../parts/ConfirmDialog';
import Panel from '../parts/Panel';
import TitleAndDetail from '../parts/TitleAndDetail';

const EXPLANATIONS = {
  unknown:
    'Nothing has been erased. Check that the phone has free space, or restart it.',
  newer:
    'A later version of Earshot saved it. Nothing has been erased. Update Earshot to open it.',
  keyMissing:
    'This phone no longer has the key that your matches and chats were encrypted with.',
  damaged:
    'It is damaged, or the phone gave the wrong key for it. Nothing has been erased. Restart the phone and try again.',
};

const OpenFailedScreen = ({navigation}) => {
  const failure = useSelector(selectOpenFailure);
  const {run, isBusy} = useTask();
  const dialog = useDialog();
  const mayBeLostForGood = ['keyMissing', 'damaged'].includes(failure);
  return (
    <BrandPage>
      <Panel>
        <TitleAndDetail
          title="Earshot could not open your data"
          detail={EXPLANATIONS[failure]}
        />
        <ActionButton
          label="Try again"
          isBusy={isBusy}
          onPress={() => run(restoreSession())}
        />
        {mayBeLostForGood && (
          <ActionButton
            kind="outline"
            label="Start afresh"
            onPress={dialog.open}
          />
        )}
        <ButtonRow>
          <ActionButton
            kind="link"
            label="Diagnostics"
            onPress={() => navigation.navigate('diagnostics')}
          />
          <ActionButton
            kind="link"
            label="Sign out"
            onPress={() => run(signOut())}
          />
        </ButtonRow>
      </Panel>
      <ConfirmDialog
        {...dialog.props}
        title="Start afresh?"
        text="This erases what cannot be read, which may be every match and chat on this phone. People you have met will see you as someone new. Your account and profile stay."
        confirmLabel="Erase"
        onConfirm={() => run(startAfresh())}
      />
    </BrandPage>
  );
};

export default OpenFailedScreen;
