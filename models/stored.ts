/**
 * In Firestore a document's id is its key, and each top-level field named
 * `…At` is a timestamp. Models carry the id and plain milliseconds.
 */
export type Stored<Model> = {
  [Key in keyof Model as Exclude<Key, 'id'>]: Key extends `${string}At`
    ? Date | Extract<Model[Key], null>
    : Model[Key];
};

interface Snapshot {
  id: string;
  data(): object;
}

const isTimestamp = (value: unknown): value is {toMillis(): number} =>
  typeof value === 'object' &&
  value !== null &&
  'toMillis' in value &&
  typeof value.toMillis === 'function';

/** A Firestore data converter that suits both the app's and the server's SDK. */
export function modelConverter<Model>() {
  return {
    toFirestore: (model: unknown) =>
      Object.fromEntries(
        Object.entries(model as object)
          .filter(([key]) => key !== 'id')
          .map(([key, value]: [string, unknown]) => [
            key,
            key.endsWith('At') && typeof value === 'number'
              ? new Date(value)
              : value,
          ]),
      ) as never,

    fromFirestore: (snapshot: Snapshot) =>
      Object.fromEntries([
        ...Object.entries(snapshot.data()).map(
          ([key, value]: [string, unknown]) => [
            key,
            isTimestamp(value) ? value.toMillis() : value,
          ],
        ),
        ['id', snapshot.id],
      ]) as Model,
  };
}
