import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useRef} from 'react';
import {useForm} from 'react-hook-form';
import {useDispatch, useSelector} from 'react-redux';
import {explainError} from '../../redux/actions/errorActions';
import {selectIsOnline} from '../../redux/reducers/deviceReducer';

// The type of an error that came from submitting, and not from the schema.
const SUBMIT_ERROR = 'submit';

// An error goes when its cause does. The library checks only the field that was
// edited, though a rule can span two, as an event's start and end do.
const useCurrentErrors = ({watch, trigger, clearErrors, getFieldState}) => {
  const isOnline = useSelector(selectIsOnline);

  useEffect(() => {
    const failsSchema = name => {
      const {error} = getFieldState(name);
      return error && error.type !== SUBMIT_ERROR;
    };
    return watch(values => {
      clearErrors('root');
      Object.keys(values)
        .filter(failsSchema)
        .forEach(name => trigger(name));
    }).unsubscribe;
  }, [watch, trigger, clearErrors, getFieldState]);

  useEffect(() => {
    if (isOnline) {
      clearErrors('root');
    }
  }, [isOnline, clearErrors]);
};

// A form that is checked against a schema and then dispatches `toThunk(values)`.
// An error shows beside the field that it names, or else above the button.
const useCheckedForm = ({schema, defaultValues, toThunk, onDone}) => {
  const dispatch = useDispatch();
  const form = useForm({defaultValues, resolver: zodResolver(schema)});
  const isSaved = useRef(false);
  const {isSubmitting} = form.formState;
  useCurrentErrors(form);

  const send = form.handleSubmit(async values => {
    try {
      const result = await dispatch(toThunk(values));
      isSaved.current = true;
      onDone?.(result);
    } catch (error) {
      const field = error.field in defaultValues ? error.field : 'root';
      const message = dispatch(explainError(error));
      form.setError(field, {type: SUBMIT_ERROR, message}, {shouldFocus: true});
    }
  });

  // The keyboard's Go key stays live while the button is busy.
  const submit = () => !isSubmitting && send();

  return {...form, isSaved, submit};
};

export {useCheckedForm};
