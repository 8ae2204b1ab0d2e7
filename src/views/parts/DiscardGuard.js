import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import ConfirmDialog from './ConfirmDialog';

// Asks before the user leaves a form that holds unsaved changes. `isSaved` is a
// ref, since a form leaves in the same turn as it saves.
const DiscardGuard = ({isDirty, isSaved}) => {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(isDirty, ({data: {action}}) =>
    isSaved.current ? navigation.dispatch(action) : setHeldAction(action),
  );

  return (
    <ConfirmDialog
      isOpen={heldAction !== null}
      title="Discard your changes?"
      text="What you entered here has not been saved."
      confirmLabel="Discard"
      onConfirm={() => navigation.dispatch(heldAction)}
      onClose={() => setHeldAction(null)}
    />
  );
};

export default DiscardGuard;
