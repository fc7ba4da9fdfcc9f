import {useTranslation} from 'react-i18next';
import {changedFields} from '../../../../models/collections';
import {listSchema} from '../../../../models/lists/schemas';
import {Button} from '../../../components/Button';
import {Row} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {useOverlays} from '../../../components/overlays/overlayContext';
import {CurrencySelect} from '../../../components/selects';
import {Sheet} from '../../../components/Sheet';
import {TextField} from '../../../components/TextField';
import {useAccount} from '../../../context/accountContext';
import {useFormat} from '../../../context/localeContext';
import type {ListView} from '../../../features/lists/listViews';
import {useForm} from '../../../hooks/useForm';
import {useListEdits} from '../../../hooks/useLists';

export type ListTask =
  | {kind: 'create'; view?: undefined}
  | {kind: 'edit' | 'duplicate'; view: ListView};

export function ListSheet({
  task: {kind, view},
  onClose,
}: {
  task: ListTask;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {toast} = useOverlays();
  const {localCurrency} = useAccount();
  const edits = useListEdits();
  const form = useForm({
    schema: listSchema,
    initial: {
      name: view?.list.name ?? '',
      budget: format.editable(view?.list.budget ?? null),
      currency: view?.list.currency ?? localCurrency,
    },
    async save(details) {
      if (kind === 'create') {
        edits.createList(details);
      } else if (kind === 'edit') {
        edits.editList(view.id, changedFields(view.list, details));
      } else {
        edits.duplicateList(view.id, details);
        toast({text: t('lists.duplicated', {name: details.name})});
      }
      onClose();
    },
  });
  return (
    <Sheet
      title={t(`lists.tasks.${kind}`)}
      onClose={onClose}
      unsaved={form.unsaved}
      footer={
        <Button
          label={t(kind === 'edit' ? 'common.save' : 'lists.create')}
          onPress={form.submit}
        />
      }>
      <TextField
        {...form.field('name')}
        label={t('lists.name')}
        placeholder={t('lists.namePlaceholder')}
        hint={kind === 'duplicate' ? t('lists.duplicateHint') : undefined}
        autoFocus={kind !== 'edit'}
        onSubmitEditing={() => form.submit()}
      />
      <Row top gap={12}>
        <TextField
          {...form.field('budget')}
          grow
          label={t('lists.budget')}
          placeholder={t('common.optional')}
          inputMode="decimal"
          suffix={view?.list.currency}
          onSubmitEditing={() => form.submit()}
        />
        {!view && (
          <CurrencySelect
            {...form.field('currency')}
            grow
            label={t('lists.currency')}
          />
        )}
      </Row>
      {!!form.failure && <Notice tone="danger" text={form.failure} />}
    </Sheet>
  );
}
