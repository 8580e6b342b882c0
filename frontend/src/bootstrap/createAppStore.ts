import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { connectivitySlice } from '../domain/connectivity/connectivitySlice';
import { fetchTimesSlice } from '../domain/queries/fetchTimesSlice';
import { recordsSlice } from '../domain/records/recordsSlice';
import { sessionSlice } from '../domain/session/sessionSlice';
import { api } from '../services/api/generatedApi';
import type { QueryContext } from '../services/api/queryContext';

// A 304 returns the same array anyway; a deep comparison of thousands of retailers would only cost time.
api.enhanceEndpoints({
  endpoints: { getRetailers: { structuralSharing: false } },
});

const rootReducer = combineSlices(
  api,
  connectivitySlice,
  fetchTimesSlice,
  recordsSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
type AppDispatch = ThunkDispatch<RootState, QueryContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(queryContext: QueryContext): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: queryContext },
        // Both development checks traverse thousands of retailers on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default waits for an animation frame, which would delay data that is already on the phone.
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
