// Control and formatting characters, but for white space and the joiners of emoji.
const INVISIBLE =
  /[^\t-\r -\uffff]|[\x7f-\x9f\xad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g;

/** Pasted text carries them, and they make equal names differ. */
export const withoutInvisible = (text: string) => text.replace(INVISIBLE, '');

/** Lower case, without accents, with single spaces: for matching, not showing. */
export const foldText = (text: string) =>
  withoutInvisible(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
