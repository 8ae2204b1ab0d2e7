import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectObstacle} from '../../redux/selectors';
import ActionButton from '../parts/ActionButton';
import EmptyState from '../parts/EmptyState';
import {useActiveTags} from './useActiveTags';

const NoMatches = () => {
  const navigation = useNavigation();
  const hasTags = useActiveTags().length > 0;

  // The notice above already says why there is no one.
  if (useSelector(selectObstacle)) {
    return null;
  }
  return hasTags ? (
    <EmptyState
      title="No one nearby matches yet."
      text="You can put the phone away. Earshot keeps looking."
    />
  ) : (
    <EmptyState
      title="What are you open to?"
      text="Earshot finds people only while you have tags on.">
      <ActionButton
        label="Choose tags"
        onPress={() => navigation.navigate('setIntent')}
      />
    </EmptyState>
  );
};

export default NoMatches;
