import {tagKey} from '@earshot/contract/tag';
import {useState} from 'react';
import {useStore} from 'react-redux';
import {popularTags} from '../../matching/roomTags';
import {PRESET_TAGS, asOffered} from '../../matching/tags';
import {selectSuggestedTags} from '../../redux/reducers/eventReducer';
import {selectTags} from '../../redux/reducers/intentReducer';
import {selectRoom} from '../../redux/reducers/radioReducer';

const except = (labels, others) => {
  const keys = others.map(tagKey);
  return labels.filter(label => !keys.includes(tagKey(label)));
};

// Each tag stands once, in the first group that has it. The user's own tags
// keep their spelling.
const selectOfferedTags = (state, now) => {
  const suggested = selectSuggestedTags(state, now);
  const nearby = except(popularTags(selectRoom(state).people), suggested);
  const presets = except(PRESET_TAGS, [...suggested, ...nearby]);
  const own = selectTags(state).map(tag => tag.label);
  const respell = labels => labels.map(label => asOffered(label, own));
  return {
    suggested: respell(suggested),
    nearby: respell(nearby),
    presets: respell(presets),
  };
};

// The tags that Set intent offers. They are read once, as it opens, so that no
// chip moves under a finger while the room changes.
const useOfferedTags = now => {
  const store = useStore();
  const [offered] = useState(() => selectOfferedTags(store.getState(), now));
  return offered;
};

export {useOfferedTags};
