import {useRef} from 'react';
import {changedFields} from '../../models/collections';

/**
 * The fields that a save must write: those that differ from `opened`, and those
 * sent by an earlier try, which may have landed although it was said to fail.
 */
export function useChanges<Fields extends object>() {
  const sent = useRef(new Set<string>());
  return (opened: Fields, current: Fields) => {
    Object.keys(changedFields(opened, current)).forEach(name =>
      sent.current.add(name),
    );
    return Object.fromEntries(
      Object.entries(current).filter(([name]) => sent.current.has(name)),
    ) as Partial<Fields>;
  };
}
