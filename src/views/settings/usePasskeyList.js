import {useEffect, useReducer, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {explainError} from '../../redux/actions/errorActions';
import {listPasskeys} from '../../redux/actions/passkeyActions';
import {selectIsOnline} from '../../redux/reducers/deviceReducer';

// The account's `passkeys`, or else the `error` to show, or neither while the
// first answer is awaited. It asks again on `reload` and when the network changes.
const usePasskeyList = () => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [result, setResult] = useState({});
  const [reloads, reload] = useReducer(count => count + 1, 0);

  useEffect(() => {
    let isLatest = true;
    dispatch(listPasskeys()).then(
      passkeys => isLatest && setResult({passkeys}),
      error => isLatest && setResult({error: dispatch(explainError(error))}),
    );
    return () => {
      isLatest = false;
    };
  }, [dispatch, isOnline, reloads]);

  return {...result, reload};
};

export {usePasskeyList};
