import type {Profile, User} from './user';

export interface AccountActions {
  register: {input: Profile; result: User};
}

export type AccountRefusal =
  | 'wrongCredentials'
  | 'invalidEmail'
  | 'emailTaken'
  | 'shortPassword'
  | 'weakPassword'
  | 'accountDisabled'
  | 'signInRefused'
  | 'cityNeeded';
