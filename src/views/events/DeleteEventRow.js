import {useNavigation} from '@react-navigation/native';
import {deleteEvent} from '../../redux/actions/organiserActions';
import {useDialog} from '../hooks/useDialog';
import {useTask} from '../hooks/useTask';
import ConfirmDialog from '../parts/ConfirmDialog';
import MenuRow from '../parts/MenuRow';

const DeleteEventRow = ({eventId}) => {
  const navigation = useNavigation();
  const dialog = useDialog();
  const {run, isBusy} = useTask();

  const remove = async () => {
    if (await run(deleteEvent(eventId))) {
      navigation.popTo('organiser');
    }
  };

  return (
    <>
      <MenuRow
        icon="delete"
        label="Delete event"
        tone="danger"
        disabled={isBusy}
        onPress={dialog.open}
      />
      <ConfirmDialog
        {...dialog.props}
        title="Delete this event?"
        text="Its code, beacons and match count go with it. If it has not ended, attendees see it as cancelled. This cannot be undone."
        confirmLabel="Delete"
        onConfirm={remove}
      />
    </>
  );
};

export default DeleteEventRow;
