import {useFormState} from 'react-hook-form';
import ActionButton from './ActionButton';
import ErrorText from './ErrorText';

const SubmitButton = ({form, ...props}) => {
  const {errors, isSubmitting} = useFormState({control: form.control});
  return (
    <>
      <ErrorText text={errors.root?.message} />
      <ActionButton onPress={form.submit} isBusy={isSubmitting} {...props} />
    </>
  );
};

export default SubmitButton;
