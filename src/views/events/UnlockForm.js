import {unlockSchema} from '@earshot/contract/event';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';
import {unlockEvent} from '../../redux/actions/eventActions';
import {toastShown} from '../../redux/reducers/deviceReducer';
import {useCheckedForm} from '../hooks/useCheckedForm';
import CodeField from '../parts/CodeField';
import Panel from '../parts/Panel';
import SubmitButton from '../parts/SubmitButton';
import TitleAndDetail from '../parts/TitleAndDetail';

const UnlockForm = () => {
  const dispatch = useDispatch();
  const form = useCheckedForm({
    schema: unlockSchema,
    defaultValues: {code: ''},
    toThunk: unlockEvent,
    onDone: () => {
      form.reset();
      Keyboard.dismiss();
      dispatch(toastShown('Event unlocked'));
    },
  });

  return (
    <Panel>
      <TitleAndDetail
        title="At a private event?"
        detail="Scan its QR code with your phone's camera, or enter the code here."
      />
      <CodeField form={form} name="code" label="Event code" enterKeyHint="go" />
      <SubmitButton form={form} label="Unlock" />
    </Panel>
  );
};

export default UnlockForm;
