import { combineReducers, configureStore, type UnknownAction } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { api } from '../api/generated';
import type { ApiConnection } from '../api/sendRequest';
import type { RuntimeServices } from '../services/RuntimeServices';
import { userDataCleared } from './actions';
import { outboxSlice } from './outbox/slice';
import { preferencesSlice } from './preferences/slice';
import { recordsSlice } from './records/slice';
import { referenceDataSlice } from './referenceData/slice';
import { sessionSlice } from './session/slice';
import { syncStatusSlice } from './syncStatus/slice';
import { uploadsSlice } from './uploads/slice';

function createSliceReducer(services: RuntimeServices) {
  return combineReducers({
    [api.reducerPath]: api.reducer,
    session: sessionSlice.reducer,
    // Without `timeout: 0`, a slow read would rehydrate the defaults over the stored values.
    preferences: persistReducer(
      { key: 'preferences', version: 1, storage: services.keyValueStore, timeout: 0 },
      preferencesSlice.reducer,
    ),
    referenceData: referenceDataSlice.reducer,
    records: recordsSlice.reducer,
    outbox: outboxSlice.reducer,
    syncStatus: syncStatusSlice.reducer,
    uploads: uploadsSlice.reducer,
  });
}

export type RootState = ReturnType<ReturnType<typeof createSliceReducer>>;

export function createStore(services: RuntimeServices, connection: ApiConnection) {
  const reduceSlices = createSliceReducer(services);
  return configureStore({
    reducer: (state: RootState | undefined, action: UnknownAction) =>
      reduceSlices(
        userDataCleared.match(action)
          ? { api: state?.api, session: state?.session, preferences: state?.preferences }
          : state,
        action,
      ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: connection },
        // Both development checks would visit every cached record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default batching waits for an animation frame, which a background task never gets.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
