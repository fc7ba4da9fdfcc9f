import {weakMapMemoize} from '@reduxjs/toolkit';
import {groupBy} from '../../models/collections';
import type {Address, Stamped} from '../../models/lists/documents';
import type {Instant} from '../../models/time';

/** An edit to one field that the server hasn't confirmed. */
export interface OutboxEntry {
  /** By the server's clock, as well as the phone knew it. */
  madeAt: Instant;
  /** The stamp of the server's value that the edit replaced. */
  replaces: Instant;
}

/** This phone's copy of a list or an item. It carries its own outbox. */
export interface Copy extends Stamped {
  outbox: Record<string, OutboxEntry>;
  /** On a deleted list whose items were cleared off the phone. */
  emptied?: boolean;
}

export interface Clock {
  /** What to add to the phone's time to get the server's. */
  offset: number;
  /** No unsent edit can have been made before this. */
  earliest: Instant;
}

/** A list's own copy and those of its items, by id. */
export type Folder = Record<string, Copy>;

/** All that a phone knows of one account's lists. It is never changed in place. */
export interface Ledger {
  uid: string;
  folders: Record<string, Folder>;
  /** Everything that reached the server up to this time is here. */
  pulledTo: Instant;
  clock: Clock | null;
}

/** Wherever the current ledger is held. */
export interface LedgerHolder {
  get(): Ledger;
  update(change: (ledger: Ledger) => Ledger): void;
  subscribe(listener: () => void): () => void;
}

export const emptyLedger = (uid: string): Ledger => ({
  uid,
  folders: {},
  pulledTo: 0,
  clock: null,
});

export const copyAt = ({folders}: Ledger, {listId, id}: Address) =>
  folders[listId]?.[id];

export const isUnsent = (copy: Copy) => Object.keys(copy.outbox).length > 0;

const unsentIn = weakMapMemoize((folder: Folder) =>
  Object.values(folder).filter(isUnsent),
);

export const unsentCopies = ({folders}: Ledger) =>
  Object.values(folders).flatMap(folder => unsentIn(folder));

/** Whatever doesn't change keeps its identity, which is how changes are found. */
export function withCopies(ledger: Ledger, copies: Copy[]): Ledger {
  const changed = copies.filter(copy => copy !== copyAt(ledger, copy));
  if (changed.length === 0) {
    return ledger;
  }
  const folders = {...ledger.folders};
  for (const [listId, group] of groupBy(changed, copy => copy.listId)) {
    const folder = {...folders[listId]};
    group.forEach(copy => (folder[copy.id] = copy));
    folders[listId] = folder;
  }
  return {...ledger, folders};
}

/** A copy that is safe to change, blank if the phone has none. */
export function draftAt(ledger: Ledger, {listId, id}: Address): Copy {
  const copy = copyAt(ledger, {listId, id});
  return {
    ...copy,
    listId,
    id,
    values: {...copy?.values},
    updatedAt: {...copy?.updatedAt},
    outbox: {...copy?.outbox},
  };
}
