import {storedIntent} from '../../storage/intentStorage';
import {createStoredSlice} from './storedSlice';

const intentSlice = createStoredSlice({
  name: 'intent',
  stored: storedIntent,
  reducers: {
    chosen: (state, {payload}) => payload,
  },
  selectors: {
    selectIntent: state => state,
    selectTags: state => state.tags,
  },
});

const {selectIntent, selectTags} = intentSlice.selectors;

export {intentSlice, selectIntent, selectTags};
