import {useCallback, useState} from 'react';
import {useDispatch} from 'react-redux';
import {showTrouble} from '../../redux/actions/troubleActions';

// `run(thunk)` dispatches it, shows any failure, and resolves to whether it worked.
const useTask = () => {
  const dispatch = useDispatch();
  const [isBusy, setIsBusy] = useState(false);

  const run = useCallback(
    async thunk => {
      setIsBusy(true);
      try {
        await dispatch(thunk);
        return true;
      } catch (error) {
        dispatch(showTrouble(error));
        return false;
      } finally {
        setIsBusy(false);
      }
    },
    [dispatch],
  );

  return {run, isBusy};
};

export {useTask};
