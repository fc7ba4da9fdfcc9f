import {combineReducers, configureStore} from '@reduxjs/toolkit';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {persistStore} from 'redux-persist';
import {api} from './features/api';
import {compareSlice} from './features/compare/compareSlice';
import {
  connectionSlice,
  storageFailed,
} from './features/connection/connectionSlice';
import {draftsSlice} from './features/drafts/draftsSlice';
import {exploreSlice} from './features/explore/exploreSlice';
import {lastKnownSlice} from './features/lastKnown/lastKnownSlice';
import {listsSlice} from './features/lists/listsSlice';
import {mapSlice} from './features/map/mapSlice';
import {createKeeper, forOneAccount} from './features/persistence';
import {plansSlice} from './features/plans/plansSlice';
import {positionSlice} from './features/position/positionSlice';
import {preferencesSlice} from './features/preferences/preferencesSlice';
import {priceListsSlice} from './features/priceLists/priceListsSlice';
import {requestsSlice} from './features/requests/requestsSlice';
import {sessionSlice} from './features/session/sessionSlice';
import type {AppServices} from './services/appServices';

export function createAppStore(services: AppServices) {
  const kept = createKeeper((): void => {
    store.dispatch(storageFailed());
  });

  const reducer = combineReducers({
    [api.reducerPath]: api.reducer,
    connection: connectionSlice.reducer,
    position: forOneAccount(positionSlice).reducer,
    // src/sync stores the lists, since their unsent edits outlive a sign-out.
    lists: forOneAccount(listsSlice).reducer,
    session: kept(sessionSlice),
    preferences: kept(preferencesSlice),
    compare: kept(forOneAccount(compareSlice)),
    drafts: kept(forOneAccount(draftsSlice)),
    explore: kept(forOneAccount(exploreSlice)),
    lastKnown: kept(forOneAccount(lastKnownSlice)),
    map: kept(forOneAccount(mapSlice)),
    plans: kept(forOneAccount(plansSlice)),
    requests: kept(forOneAccount(requestsSlice)),
    priceLists: kept(forOneAccount(priceListsSlice)),
  });

  const store = configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: services},
        // Both walk the whole state at each action, catalogs and lists included.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });

  return {store, persistor: persistStore(store)};
}

type AppStore = ReturnType<typeof createAppStore>['store'];
export type RootState = ReturnType<AppStore['getState']>;

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
