import {boolean, object, type InferType} from 'yup';
import {choiceField, idField, optionalTextField} from '../fields';

export const REPORT_CAUSES = ['spam', 'abuse', 'fraud', 'other'] as const;

const MAX_NOTE = 1000;

export const complaintSchema = object({
  cause: choiceField(REPORT_CAUSES),
  note: optionalTextField(MAX_NOTE),
  alsoBlock: boolean().required(),
});

export const reportSchema = complaintSchema.shape({
  id: idField(),
  buyerId: idField(),
  supplierId: idField(),
});

export type Report = InferType<typeof reportSchema>;
