import {object, string, type InferType} from 'yup';
import {idField, REQUIRED, wholeField} from '../fields';
import {reason} from '../refusal';
import {DISCOUNT_RANGE} from './promotion';

const dayField = () =>
  string()
    .required(REQUIRED)
    // An invalid date has no JSON, and 30 February comes back as March.
    .test(day => new Date(day).toJSON() === `${day}T00:00:00.000Z`)
    .length('YYYY-MM-DD'.length);

export const promotionSchema = object({
  productId: idField()
    .transform((id: string) => id || undefined)
    .required(reason('common.refusals.chooseOne')),
  discountPct: wholeField(DISCOUNT_RANGE),
  firstDay: dayField(),
  lastDay: dayField().test({
    message: reason('plans.refusals.endsBeforeStart'),
    test: (lastDay, {parent}) => !(lastDay < parent.firstDay),
  }),
});

export type NewPromotion = InferType<typeof promotionSchema>;

export const promotionIdSchema = object({id: idField()});
