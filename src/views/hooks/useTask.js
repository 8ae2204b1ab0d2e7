import {useCallback, useState} from 'react';
import {useDispatch} from 'react-redux';
import {attempt} from '../../redux/actions/errorActions';

// `run(thunk)` shows any failure, and resolves to whether the thunk worked.
const useTask = () => {
  const dispatch = useDispatch();
  const [isBusy, setIsBusy] = useState(false);

  const run = useCallback(
    async thunk => {
      setIsBusy(true);
      const hasWorked = await dispatch(attempt(thunk));
      setIsBusy(false);
      return hasWorked;
    },
    [dispatch],
  );

  return {run, isBusy};
};

export {useTask};
