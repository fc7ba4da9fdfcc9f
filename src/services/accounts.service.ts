import {FirebaseError} from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import {doc, updateDoc} from 'firebase/firestore';
import type {Credentials} from '../../models/accounts/credentials';
import type {Profile} from '../../models/accounts/user';
import type {Language} from '../../models/regions/regions';
import type {Backend} from './backend.service';
import {users, watchOne} from './documents.service';
import {inTime} from './failure.service';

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
) => inTime(updateDoc(doc(users(backend), uid), changes));
