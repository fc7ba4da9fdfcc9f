import {changedFields} from '../../../models/collections';

/** A changed form: the `whole` of it, or its changed fields with what each held before. */
export function draftOf<Typed extends object>(
  saved: Typed,
  typed: Typed,
  whole = false,
) {
  const changes = changedFields(saved, typed);
  if (Object.keys(changes).length === 0) {
    return {};
  }
  return whole ? typed : {...changes, typedOver: changedFields(typed, saved)};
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
