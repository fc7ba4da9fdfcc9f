import {object, string, type InferType} from 'yup';
import {REQUIRED, textField} from '../fields';
import {reason} from '../refusal';

export const MIN_PASSWORD = 8;
const MAX_PASSWORD = 128;
const MAX_EMAIL = 254;

const email = textField(MAX_EMAIL).matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
  message: reason('accounts.refusals.invalidEmail'),
  excludeEmptyString: true,
});

export const passwordField = string()
  .required(REQUIRED)
  .max(MAX_PASSWORD, reason('common.refusals.tooLong', {max: MAX_PASSWORD}));

export const passwordResetSchema = object({email});

export const signInSchema = object({email, password: passwordField});

export const signUpSchema = object({
  email,
  password: passwordField.min(
    MIN_PASSWORD,
    reason('accounts.refusals.shortPassword', {min: MIN_PASSWORD}),
  ),
});

export type Credentials = InferType<typeof signInSchema>;
