import {useTranslation} from 'react-i18next';
import {linesOf, previewLine, quickItem} from '../../../models/lists/paste';
import {quickItemSchema} from '../../../models/lists/schemas';
import {useFormat} from '../../context/localeContext';
import {NOT_SAVED, useForm} from '../../hooks/useForm';
import {useListEdits} from '../../hooks/useLists';
import {priceLabel} from './listText';
import {useOpenPaste} from './usePastedList';

const BLANK = {label: '', quantity: '1', estPrice: ''};

export function useQuickEntry(listId: string, onAdded: () => void) {
  const {t} = useTranslation();
  const format = useFormat();
  const {addItems} = useListEdits();
  const openPaste = useOpenPaste(listId);
  const form = useForm({
    schema: quickItemSchema,
    initial: BLANK,
    draftKey: `quickEntry/${listId}`,
    async save(typed) {
      addItems(listId, [quickItem(typed, format.decimalSign)]);
      form.reset(BLANK);
      onAdded();
      // The form starts afresh, and must not take this item as its saved state.
      return NOT_SAVED;
    },
  });
  const {label, quantity} = form.values;
  const add = () => label.trim() !== '' && form.submit();
  const wanted = previewLine(label, format.decimalSign).item?.wanted ?? null;

  return {
    form,
    add,
    priceLabel: priceLabel({quantity, wanted}, t, format),
    /** The field takes line breaks, or a pasted list would arrive as one line. */
    type(text: string) {
      const lines = linesOf(text);
      if (text !== label && text.replace('\n', '') === label) {
        add();
      } else if (lines.length > 1) {
        form.set({label: ''});
        openPaste(text);
      } else {
        form.set({label: lines[0] ?? ''});
      }
    },
  };
}
