import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import {object, type InferType} from 'yup';
import {
  choiceField,
  countryField,
  currencyField,
  optionalTextField,
  textField,
} from '../fields';
import {pointFields} from '../geo/point';
import {CATEGORIES} from '../products/category';
import {reason} from '../refusal';

const MAX_NAME = 60;
const MAX_PHONE = 30;
const MAX_ADDRESS = 160;
const MAX_HOURS = 120;

const PIN_NEEDED = reason('suppliers.refusals.pinNeeded');

/** The number in E.164 form, or null if the country has no such number. */
function dialable(typed: string, country: string) {
  const phone = parsePhoneNumberFromString(typed, {
    defaultCountry: isSupportedCountry(country) ? country : undefined,
    extract: false,
  });
  return phone?.isValid() ? phone.number : null;
}

export const formatPhone = (phone: string) =>
  parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;

export const businessSchema = object({
  name: textField(MAX_NAME),
  category: choiceField(CATEGORIES),
  country: countryField(),
  phone: textField(MAX_PHONE).when('country', ([country]: string[], phone) =>
    phone
      .transform(
        (typed: string) => dialable(String(typed), country ?? '') ?? typed,
      )
      .test({
        message: reason('suppliers.refusals.badPhone'),
        test: typed => !typed || dialable(typed, country ?? '') !== null,
      }),
  ),
  address: optionalTextField(MAX_ADDRESS),
  position: object(pointFields)
    .required(PIN_NEEDED)
    .test({
      message: PIN_NEEDED,
      skipAbsent: true,
      test: ({lat, lng}) => lat !== 0 || lng !== 0,
    }),
  hours: optionalTextField(MAX_HOURS),
  priceCurrency: currencyField(),
  localCurrency: currencyField(),
});

export type Business = InferType<typeof businessSchema>;
