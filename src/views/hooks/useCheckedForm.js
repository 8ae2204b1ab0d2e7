import {zodResolver} from '@hookform/resolvers/zod';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {useDispatch} from 'react-redux';
import {showError} from '../../redux/actions/errorActions';
import {UserFacingError} from '../../utils/userFacingError';

// A form that is checked against a schema and then dispatches `toThunk(values)`.
// A refusal shows beside the field that it names, or else above the button.
const useCheckedForm = ({schema, defaultValues, toThunk, onDone}) => {
  const dispatch = useDispatch();
  const form = useForm({defaultValues, resolver: zodResolver(schema)});
  const isSaved = useRef(false);
  const {isSubmitting} = form.formState;

  const send = form.handleSubmit(async values => {
    try {
      const result = await dispatch(toThunk(values));
      isSaved.current = true;
      onDone?.(result);
    } catch (error) {
      if (error instanceof UserFacingError) {
        const field = error.field in defaultValues ? error.field : 'root';
        form.setError(field, {message: error.message}, {shouldFocus: true});
      } else {
        dispatch(showError(error));
      }
    }
  });

  // The keyboard's Go key stays live while the button is busy.
  const submit = () => !isSubmitting && send();

  return {...form, isSaved, submit};
};

export {useCheckedForm};
