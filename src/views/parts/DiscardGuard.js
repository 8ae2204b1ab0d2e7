import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useFormState} from 'react-hook-form';
import ConfirmDialog from './ConfirmDialog';

// Asks before the user leaves a form that holds unsaved changes.
const DiscardGuard = ({form}) => {
  const navigation = useNavigation();
  const {isDirty} = useFormState({control: form.control});
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(isDirty, ({data: {action}}) =>
    form.isSaved.current ? navigation.dispatch(action) : setHeldAction(action),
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
