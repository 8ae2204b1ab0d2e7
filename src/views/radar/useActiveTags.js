import {useSelector} from 'react-redux';
import {activeTags} from '../../matching/tags';
import {selectTags} from '../../redux/reducers/intentReducer';
import {useNow} from '../hooks/useNow';

const useActiveTags = () => {
  const now = useNow();
  return activeTags(useSelector(selectTags), now).map(({label, expiresAt}) => ({
    label,
    remaining: expiresAt - now,
  }));
};

export {useActiveTags};
