import {changedFields} from '../../../models/collections';

/** A form's changed fields, with what each held before it was changed. */
export function draftOf<Typed extends object>(saved: Typed, typed: Typed) {
  const changes = changedFields(saved, typed);
  return Object.keys(changes).length > 0
    ? {...changes, typedOver: changedFields(typed, saved)}
    : {};
}

/** Leaves out any field that has since changed elsewhere, such as a stock that was sold from. */
export function withDraft<Typed extends object>(
  saved: Typed,
  {typedOver, ...changes}: {typedOver?: object} = {},
): Typed {
  return {
    ...saved,
    ...changes,
    ...changedFields({...saved, ...typedOver}, saved),
  };
}
