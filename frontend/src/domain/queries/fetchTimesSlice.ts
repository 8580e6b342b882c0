import { createSlice } from '@reduxjs/toolkit';
import { baseApi } from '../../services/api/baseApi';
import { queryDataLoaded } from '../../services/api/queryContext';

/** When the server last confirmed each query's data, in milliseconds by query key. */
const initialState: Partial<Record<string, number>> = {};

export const fetchTimesSlice = createSlice({
  name: 'fetchTimes',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(queryDataLoaded, (state, { payload }) => {
        state[payload.queryKey] = payload.fetchedAtMs;
      })
      .addCase(baseApi.util.resetApiState, () => initialState);
  },
});
