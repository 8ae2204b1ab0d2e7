import {quotaResetsAt} from '@earshot/contract/assistant';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {refreshQuota} from '../../redux/actions/assistantActions';
import {selectQuestionsLeft} from '../../redux/reducers/assistantReducer';
import {
  selectIsOnScreen,
  selectIsOnline,
} from '../../redux/reducers/deviceReducer';
import {useNow} from '../hooks/useNow';

// How many of today's questions are left, and when the count starts again.
const useQuota = () => {
  const dispatch = useDispatch();
  const now = useNow();
  const isOnline = useSelector(selectIsOnline);
  const isOnScreen = useSelector(selectIsOnScreen);
  const questionsLeft = useSelector(state => selectQuestionsLeft(state, now));

  useEffect(() => {
    if (isOnline && isOnScreen) {
      dispatch(refreshQuota());
    }
  }, [dispatch, isOnline, isOnScreen]);

  return {questionsLeft, resetsAt: quotaResetsAt(now)};
};

export {useQuota};
