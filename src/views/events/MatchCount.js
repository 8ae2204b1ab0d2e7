import {useCallback, useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {fetchMatchCount} from '../../redux/actions/organiserActions';
import {selectIsOnline} from '../../redux/reducers/deviceReducer';
import IconButton from '../parts/IconButton';
import InfoRow from '../parts/InfoRow';
import {plural} from '../wording';

const COUNTING = {title: 'Matches', detail: 'Counting…'};

const MatchCount = ({eventId}) => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [fact, setFact] = useState(COUNTING);

  const count = useCallback(async () => {
    setFact(COUNTING);
    try {
      const matchCount = await dispatch(fetchMatchCount(eventId));
      setFact({
        title: plural(matchCount, 'match', 'matches'),
        detail: 'Phones report them when online.',
      });
    } catch (error) {
      setFact({...COUNTING, detail: error.message});
    }
  }, [dispatch, eventId]);

  useEffect(() => {
    count();
  }, [count, isOnline]);

  return (
    <InfoRow icon="group" {...fact}>
      <IconButton icon="refresh" label="Count again" onPress={count} />
    </InfoRow>
  );
};

export default MatchCount;
