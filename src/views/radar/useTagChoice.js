import {limits} from '@earshot/contract/limits';
import {uniqueTags} from '@earshot/contract/tag';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {readTypedTags} from '../../matching/tags';
import {selectTags} from '../../redux/reducers/intentReducer';
import {selectProfile} from '../../redux/reducers/profileReducer';

const TOO_MANY = `You can have at most ${limits.activeTags} tags. Take one off first.`;

const union = (one, other) => [...new Set([...one, ...other])];

const isSameSet = (one, other) =>
  one.length === other.length && one.every(item => other.includes(item));

// The tags being picked on Set intent, starting from the last choice. `offered`
// are the labels that already have a chip, and `custom` gives the rest.
const useTagChoice = offered => {
  const {contactPhone} = useSelector(selectProfile);
  const storedTags = useSelector(selectTags);
  // Checked again, since the phone number may have been added after them.
  const [lastChoice] = useState(() =>
    uniqueTags(
      storedTags.flatMap(
        tag => readTypedTags(tag.label, contactPhone, offered).labels ?? [],
      ),
    ).slice(0, limits.activeTags),
  );
  const [chosen, setChosen] = useState(lastChoice);
  const [options, setOptions] = useState(union(offered, lastChoice));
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

  const type = text => {
    setTyped(text);
    setError(null);
  };

  // Gives the choice with whatever is in the box, or null if that was refused.
  const addTyped = () => {
    if (typed.trim() === '') {
      return chosen;
    }
    const result = readTypedTags(typed, contactPhone, options);
    if (result.error) {
      setError(result.error);
      return null;
    }
    const labels = uniqueTags([...chosen, ...result.labels]);
    if (!choose(labels)) {
      return null;
    }
    setTyped('');
    return labels;
  };

  return {
    chosen,
    custom: options.filter(label => !offered.includes(label)),
    typed,
    error,
    isChanged: !isSameSet(chosen, lastChoice) || typed.trim() !== '',
    choose,
    type,
    addTyped,
  };
};

export {useTagChoice};
