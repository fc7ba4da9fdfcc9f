import {doc, limit, query, serverTimestamp} from 'firebase/firestore';
import type {Business} from '../../models/suppliers/business';
import type {RateChoice} from '../../models/suppliers/customRate';
import {MAX_FAVOURITES} from '../../models/suppliers/supplier';
import type {Supplier} from '../../models/suppliers/supplier';
import {SECOND} from '../../models/time';
import type {Backend} from './backend.service';
import {
  collectionOf,
  markAccount,
  readOne,
  suppliers,
  updateNow,
  watchAll,
  watchOne,
  type Feed,
} from './documents.service';
import {isDenied} from './failure.service';

const ASK_AGAIN_MS = 15 * SECOND;

export type BusinessChanges = Partial<Business & {published: boolean}>;

// The rules refuse to show a business that is hidden or gone: both are null.

export const readSupplier = (backend: Backend, id: string) =>
  readOne(doc(suppliers(backend), id)).catch(error =>
    isDenied(error) ? null : Promise.reject(error),
  );

export const readSuppliers = async (backend: Backend, ids: string[]) =>
  (await Promise.all(ids.map(id => readSupplier(backend, id)))).filter(
    supplier => supplier !== null,
  );

/** A refusal ends a listener, so a hidden business is asked for again in a while. */
export const watchSupplier =
  (backend: Backend, id: string): Feed<Supplier | null> =>
  (onValue, onError) => {
    let stop = listen();
    function listen(): () => void {
      return watchOne(doc(suppliers(backend), id))(onValue, error => {
        if (!isDenied(error)) {
          return onError(error);
        }
        const timer = setTimeout(() => (stop = listen()), ASK_AGAIN_MS);
        stop = () => clearTimeout(timer);
        onValue(null);
      });
    }
    return () => stop();
  };

export function updateBusiness(
  backend: Backend,
  id: string,
  {position, ...changes}: BusinessChanges,
) {
  const isNewPair = changes.priceCurrency ?? changes.localCurrency;
  return updateNow(backend, doc(suppliers(backend), id), {
    ...changes,
    ...position,
    ...(isNewPair && {
      customRate: null,
      customRateSetAt: null,
      useCustomRate: false,
    }),
  });
}

/** The pair is written with the rate, so a rate never lands on another pair. */
export const saveRateChoice = (
  backend: Backend,
  id: string,
  choice: RateChoice,
) =>
  updateNow(backend, doc(suppliers(backend), id), {
    ...choice,
    customRateSetAt: choice.customRate === null ? null : serverTimestamp(),
  });

const favourites = (backend: Backend, uid: string) =>
  collectionOf<{otherId: string}>(backend, `users/${uid}/favourites`);

export const watchFavourites =
  (backend: Backend, uid: string): Feed<string[]> =>
  (onValue, onError) =>
    watchAll(query(favourites(backend, uid), limit(MAX_FAVOURITES)))(
      marks => onValue(marks.map(mark => mark.otherId)),
      onError,
    );

export const setFavourite = (
  backend: Backend,
  uid: string,
  otherId: string,
  favourite: boolean,
) => markAccount(backend, favourites(backend, uid), otherId, favourite);
