import type {Credentials} from '../../../models/accounts/credentials';
import type {Profile} from '../../../models/accounts/user';
import {searchPlaces} from '../../../models/geo/placeSearch';
import type {Point} from '../../../models/geo/point';
import type {Language} from '../../../models/regions/regions';
import {
  sendPasswordReset,
  signIn,
  signOut,
  signUp,
  updateProfile,
} from '../../services/accounts.service';
import {callAction} from '../../services/actions.service';
import {loadPlaces} from '../../services/places.service';
import {api} from '../api';
import {fromService} from '../endpoints';

interface PlaceSearch {
  country: string;
  text: string;
  near: Point | null;
}

export const {
  useSignInMutation,
  useSignUpMutation,
  useSignOutMutation,
  useResetPasswordMutation,
  useRegisterMutation,
  useUpdateProfileMutation,
  usePlacesQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    signIn: build.mutation(
      fromService(({backend}, entered: Credentials) =>
        signIn(backend, entered),
      ),
    ),
    signUp: build.mutation(
      fromService(({backend}, entered: Credentials) =>
        signUp(backend, entered),
      ),
    ),
    signOut: build.mutation(fromService(({backend}) => signOut(backend))),
    resetPassword: build.mutation(
      fromService(({backend}, to: {email: string; language: Language}) =>
        sendPasswordReset(backend, to.email, to.language),
      ),
    ),
    register: build.mutation(
      fromService(({backend}, profile: Profile) =>
        callAction(backend, 'register', profile),
      ),
    ),
    updateProfile: build.mutation(
      fromService(({backend, uid}, changes: Partial<Profile>) =>
        updateProfile(backend, uid, changes),
      ),
    ),
    places: build.query(
      fromService(async (_, {country, text, near}: PlaceSearch) =>
        searchPlaces(await loadPlaces(country), text, near),
      ),
    ),
  }),
});
