import type {User} from '../../models/accounts/user';
import {createRequiredContext} from './requiredContext';

/** The registered user. Every screen past sign-in lies inside it. */
export const [AccountContext, useAccount] =
  createRequiredContext<User>('AccountContext');
