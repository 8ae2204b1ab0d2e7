import {createSlice} from '@reduxjs/toolkit';

// A slice whose whole state is one stored subject. Change it through `save`, in
// storageActions.js.
const createStoredSlice = ({stored, reducers, ...options}) => ({
  stored,
  ...createSlice({
    ...options,
    initialState: stored.initialValue,
    reducers: {...reducers, loaded: (state, {payload}) => payload},
  }),
});

export {createStoredSlice};
