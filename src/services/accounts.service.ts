import {FirebaseError} from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import {doc} from 'firebase/firestore';
import type {Credentials} from '../../models/accounts/credentials';
import type {Profile} from '../../models/accounts/user';
import {Refusal} from '../../models/refusal';
import type {Language} from '../../models/regions/regions';
import type {Backend} from './backend.service';
import {updateNow, users, watchOne} from './documents.service';
import {inTime, reasonOf} from './failure.service';

export const watchSignIn = (
  {auth}: Backend,
  listener: (uid: string | null) => void,
) => onAuthStateChanged(auth, account => listener(account?.uid ?? null));

export async function signIn({auth}: Backend, {email, password}: Credentials) {
  await inTime(signInWithEmailAndPassword(auth, email, password));
}

export async function signUp({auth}: Backend, {email, password}: Credentials) {
  await inTime(createUserWithEmailAndPassword(auth, email, password));
}

/** Proves to the server, through a fresh token, that the password was just typed. */
export async function confirmPassword({auth}: Backend, password: string) {
  const account = auth.currentUser;
  if (!account?.email) {
    throw new Refusal('common.refusals.signedOut');
  }
  try {
    await inTime(
      reauthenticateWithCredential(
        account,
        EmailAuthProvider.credential(account.email, password),
      ),
    );
  } catch (error) {
    throw reasonOf(error).code === 'accounts.refusals.wrongCredentials'
      ? new Refusal('privacy.refusals.wrongPassword')
      : error;
  }
}

export const signOut = ({auth}: Backend) => auth.signOut();

/** Answers alike for known and unknown addresses, so it reveals no account. */
export async function sendPasswordReset(
  {auth}: Backend,
  email: string,
  language: Language,
) {
  auth.languageCode = language;
  try {
    await inTime(sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (!(
      error instanceof FirebaseError && error.code === 'auth/user-not-found'
    )) {
      throw error;
    }
  }
}

export const watchUser = (backend: Backend, uid: string) =>
  watchOne(doc(users(backend), uid));

export const updateProfile = (
  backend: Backend,
  uid: string,
  changes: Partial<Profile>,
) => updateNow(backend, doc(users(backend), uid), changes);
