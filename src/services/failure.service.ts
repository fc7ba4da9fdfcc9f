import {FirebaseError} from 'firebase/app';
import {
  isReason,
  reason,
  Refusal,
  type Reason,
  type RefusalCode,
} from '../../models/refusal';
import {SECOND} from '../../models/time';

/** A server that is silent for this long counts as unreachable. */
export const PATIENCE_MS = 10 * SECOND;

const REASON_BY_ERROR: Partial<Record<string, RefusalCode>> = {
  unavailable: 'common.refusals.offline',
  aborted: 'common.refusals.unexpected',
  'deadline-exceeded': 'common.refusals.offline',
  'permission-denied': 'common.refusals.notAllowed',
  unauthenticated: 'common.refusals.signedOut',
  'not-found': 'common.refusals.notFound',
  'resource-exhausted': 'common.refusals.tooOften',
  'functions/unavailable': 'common.refusals.offline',
  'functions/deadline-exceeded': 'common.refusals.offline',
  'functions/unauthenticated': 'common.refusals.signedOut',
  'functions/resource-exhausted': 'common.refusals.tooOften',
  'auth/network-request-failed': 'common.refusals.offline',
  'auth/too-many-requests': 'common.refusals.tooOften',
  'auth/invalid-credential': 'accounts.refusals.wrongCredentials',
  'auth/wrong-password': 'accounts.refusals.wrongCredentials',
  'auth/user-not-found': 'accounts.refusals.wrongCredentials',
  'auth/invalid-email': 'accounts.refusals.invalidEmail',
  'auth/email-already-in-use': 'accounts.refusals.emailTaken',
  'auth/weak-password': 'accounts.refusals.weakPassword',
  'auth/password-does-not-meet-requirements': 'accounts.refusals.weakPassword',
  'auth/user-disabled': 'accounts.refusals.accountDisabled',
};

function reasonOfFirebase(error: FirebaseError): Reason | null {
  if ('details' in error && isReason(error.details)) {
    return error.details;
  }
  // A callable that got no reply is "internal" too; a crash says "INTERNAL".
  if (error.code === 'functions/internal' && !/INTERNAL/.test(error.message)) {
    return reason('common.refusals.offline');
  }
  const code = REASON_BY_ERROR[error.code];
  if (code) {
    return reason(code);
  }
  return error.code.startsWith('auth/')
    ? reason('accounts.refusals.signInRefused')
    : null;
}

/** Turns whatever was thrown into something that the user can read. */
export function reasonOf(error: unknown): Reason {
  if (error instanceof Refusal) {
    return error.reason;
  }
  if (isReason(error)) {
    return error;
  }
  // RTK Query abandons whatever is under way when the account changes.
  if ((error as Partial<Error> | null)?.name === 'AbortError') {
    return reason('common.refusals.signedOut');
  }
  const known = error instanceof FirebaseError && reasonOfFirebase(error);
  if (!known) {
    console.error(error);
  }
  return known || reason('common.refusals.unexpected');
}

export const isDenied = (error: unknown) =>
  error instanceof FirebaseError && error.code === 'permission-denied';

export const isFromCallable = (error: unknown) =>
  error instanceof FirebaseError && error.code.startsWith('functions/');

export const isOffline = (failure: Reason | null | undefined) =>
  failure?.code === 'common.refusals.offline';

/**
 * Firestore waits for ever on a silent server. A write that is given up on
 * here may still land later, so it must be safe to repeat.
 */
export function inTime<Result>(work: Promise<Result>, ms = PATIENCE_MS) {
  let timer: ReturnType<typeof setTimeout>;
  const silence = new Promise<never>((_, reject) => {
    timer = setTimeout(
      () => reject(new Refusal('common.refusals.offline')),
      ms,
    );
  });
  return Promise.race([work, silence]).finally(() => clearTimeout(timer));
}
