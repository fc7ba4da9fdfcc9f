import {object, type InferType} from 'yup';
import {
  choiceField,
  countryField,
  currencyField,
  optionalTextField,
  textField,
} from '../fields';
import {pointFields} from '../geo/point';
import {reason} from '../refusal';
import {LANGUAGES} from '../regions/regions';
import type {Instant} from '../time';

export type Role = 'buyer' | 'supplier';

const MAX_DISPLAY_NAME = 60;
const MAX_PLACE_NAME = 120;

export const profileSchema = object({
  displayName: textField(MAX_DISPLAY_NAME),
  country: countryField(),
  city: object({
    name: textField(MAX_PLACE_NAME),
    region: optionalTextField(MAX_PLACE_NAME),
    ...pointFields,
  }).required(reason('accounts.refusals.cityNeeded')),
  localCurrency: currencyField(),
  language: choiceField(LANGUAGES),
});

/** The part of a user that they write themselves. */
export type Profile = InferType<typeof profileSchema>;

/** An entry of the bundled place table. */
export type Place = Profile['city'];

export interface User extends Profile {
  id: string;
  email: string;
  roles: Role[];
  createdAt: Instant;
}
