import {useDispatch, useSelector} from 'react-redux';
import {openPhoneSettings} from '../../redux/actions/deviceActions';
import {
  savePreferences,
  turnOnNotifications,
} from '../../redux/actions/preferenceActions';
import {selectNotifies} from '../../redux/selectors';
import {useDialog} from '../hooks/useDialog';
import {useTask} from '../hooks/useTask';
import ConfirmDialog from '../parts/ConfirmDialog';
import SwitchRow from '../parts/SwitchRow';

const NotificationsRow = () => {
  const dispatch = useDispatch();
  const isOn = useSelector(selectNotifies);
  const dialog = useDialog();
  const {run} = useTask();

  const turnOff = () => run(savePreferences({wantsNotifications: false}));

  const turnOn = () =>
    run(async () => {
      const isAllowed = await dispatch(turnOnNotifications());
      if (!isAllowed) {
        dialog.open();
      }
    });

  return (
    <>
      <SwitchRow
        icon="notifications"
        label="Notifications"
        isOn={isOn}
        onChange={isOn ? turnOff : turnOn}
      />
      <ConfirmDialog
        {...dialog.props}
        kind="solid"
        title="Notifications are not allowed"
        text="Allow them for Earshot in the phone's settings."
        confirmLabel="Open settings"
        onConfirm={() => run(openPhoneSettings('notifications'))}
      />
    </>
  );
};

export default NotificationsRow;
