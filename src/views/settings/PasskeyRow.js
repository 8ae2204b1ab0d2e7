import dayjs from 'dayjs';
import {useDialog} from '../hooks/useDialog';
import ConfirmDialog from '../parts/ConfirmDialog';
import IconButton from '../parts/IconButton';
import InfoRow from '../parts/InfoRow';
import Panel from '../parts/Panel';

const dateOf = time => dayjs(time).format('D MMM YYYY, HH:mm');

// A passkey from the first release has no time of adding, and no record of use.
const historyOf = ({createdAt, lastUsedAt}) => {
  const added = createdAt ? `Added ${dateOf(createdAt)}` : 'Added earlier';
  return lastUsedAt ? `${added}\nUsed ${dateOf(lastUsedAt)}` : added;
};

const PasskeyRow = ({passkey, name, disabled, onRemove}) => {
  const dialog = useDialog();
  return (
    <Panel>
      <InfoRow icon="key" title={name} detail={historyOf(passkey)}>
        <IconButton
          icon="delete-outline"
          label={`Remove ${name}`}
          disabled={disabled}
          onPress={dialog.open}
        />
      </InfoRow>
      <ConfirmDialog
        {...dialog.props}
        title={`Remove ${name}?`}
        text="It will no longer sign you in. Your password manager may go on listing it until you delete it there."
        confirmLabel="Remove"
        onConfirm={onRemove}
      />
    </Panel>
  );
};

export default PasskeyRow;
