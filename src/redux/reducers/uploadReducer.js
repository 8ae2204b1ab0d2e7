import {storedUploads} from '../../storage/uploadStorage';
import {createStoredSlice} from './storedSlice';

const uploadSlice = createStoredSlice({
  name: 'uploads',
  stored: storedUploads,
  reducers: {
    queued: (state, {payload: {queue, item}}) => {
      state[queue].push(item);
    },
    sent: (state, {payload: queue}) => {
      state[queue].shift();
    },
  },
  selectors: {
    selectUploads: (state, queue) => state[queue],
  },
});

const {selectUploads} = uploadSlice.selectors;

export {uploadSlice, selectUploads};
