import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  MAX_PASTED_CHARACTERS,
  pasteSchema,
  previewList,
  type PastedLine,
} from '../../../models/lists/paste';
import {useOverlays} from '../../components/overlays/overlayContext';
import {useFormat} from '../../context/localeContext';
import {draftKept} from '../../features/drafts/draftsSlice';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {NOT_SAVED, useForm} from '../../hooks/useForm';
import {useListEdits} from '../../hooks/useLists';
import {useAppDispatch} from '../../store';

/** Enough to tell that a text is too long, without storing all of it as a draft. */
export const MAX_KEPT_CHARACTERS = MAX_PASTED_CHARACTERS + 1;

const draftKeyOf = (listId: string) => `paste/${listId}`;

/** Opens "Paste a list", with this text or with what was left there. */
export function useOpenPaste(listId: string) {
  const dispatch = useAppDispatch();
  const {navigate} = useAppNavigation();
  return (text?: string) => {
    if (text) {
      dispatch(
        draftKept({
          key: draftKeyOf(listId),
          fields: {text: text.slice(0, MAX_KEPT_CHARACTERS)},
        }),
      );
    }
    navigate('PasteList', {listId});
  };
}

export function usePastedList(listId: string) {
  const {t} = useTranslation();
  const {decimalSign} = useFormat();
  const {toast} = useOverlays();
  const {goBack} = useAppNavigation();
  const {addItems} = useListEdits();
  const [choices, setChoices] = useState<Partial<Record<string, boolean>>>({});
  const isChosen = (line: PastedLine) =>
    !line.flaw && (choices[line.id] ?? !line.isHeading);

  const form = useForm({
    schema: pasteSchema,
    initial: {text: ''},
    draftKey: draftKeyOf(listId),
    async save({text}) {
      const read = previewList(text, decimalSign);
      const items = read.filter(isChosen).flatMap(line => line.item ?? []);
      addItems(listId, items);
      toast({text: t('lists.paste.added', {count: items.length})});
      // Lines that couldn't be read stay, to be mended.
      const left = read.flatMap(line => (line.flaw ? line.text : []));
      form.set({text: left.join('\n')});
      if (left.length === 0) {
        form.dropDraft();
        goBack();
      }
      return NOT_SAVED;
    },
  });

  const text = useDeferredValue(form.valid?.text ?? '');
  const lines = useMemo(
    () => previewList(text, decimalSign),
    [text, decimalSign],
  );
  return {
    form,
    lines,
    isChosen,
    choose: (line: PastedLine, chosen: boolean) =>
      setChoices({...choices, [line.id]: chosen}),
  };
}
