import {signOut} from '../../redux/actions/sessionActions';
import {useDialog} from '../hooks/useDialog';
import {useTask} from '../hooks/useTask';
import ConfirmDialog from '../parts/ConfirmDialog';
import MenuRow from '../parts/MenuRow';

const SignOutRow = () => {
  const dialog = useDialog();
  const {run} = useTask();
  return (
    <>
      <MenuRow icon="logout" label="Sign out" onPress={dialog.open} />
      <ConfirmDialog
        {...dialog.props}
        kind="solid"
        title="Sign out?"
        text="Earshot stops finding people, and no messages arrive. Your matches and chats stay on this phone, encrypted. Signing in again needs a connection."
        confirmLabel="Sign me out"
        onConfirm={() => run(signOut())}
      />
    </>
  );
};

export default SignOutRow;
