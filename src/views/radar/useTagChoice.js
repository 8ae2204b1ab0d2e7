import {limits} from '@earshot/contract/limits';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {PRESET_TAGS, readTypedTags} from '../../matching/tags';
import {selectTags} from '../../redux/reducers/intentReducer';
import {selectProfile} from '../../redux/reducers/profileReducer';

const TOO_MANY = `You can have at most ${limits.activeTags} tags. Take one off first.`;

const union = (one, other) => [...new Set([...one, ...other])];

// The tags being picked on Set intent, starting from the last choice.
const useTagChoice = () => {
  const {contactPhone} = useSelector(selectProfile);
  // The phone number may have been added since these were checked.
  const lastChoice = useSelector(selectTags)
    .map(tag => tag.label)
    .filter(label => !readTypedTags(label, contactPhone).error);
  const [chosen, setChosen] = useState(lastChoice);
  const [options, setOptions] = useState(union(PRESET_TAGS, lastChoice));
  const [typed, setTyped] = useState('');
  const [error, setError] = useState(null);

  const choose = labels => {
    const isAllowed = labels.length <= limits.activeTags;
    setError(isAllowed ? null : TOO_MANY);
    if (isAllowed) {
      setChosen(labels);
      setOptions(union(options, labels));
    }
    return isAllowed;
  };

  // Gives the choice with whatever is in the box, or null if that was refused.
  const addTyped = () => {
    if (typed.trim() === '') {
      return chosen;
    }
    const tag = readTypedTags(typed, contactPhone);
    if (tag.error) {
      setError(tag.error);
      return null;
    }
    const labels = union(chosen, tag.labels);
    if (!choose(labels)) {
      return null;
    }
    setTyped('');
    return labels;
  };

  return {options, chosen, choose, typed, setTyped, addTyped, error};
};

export {useTagChoice};
