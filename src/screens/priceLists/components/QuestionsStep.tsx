import {useTranslation} from 'react-i18next';
import {Screen, Scroll} from '../../../components/Screen';
import {SendButton} from '../../../components/SendButton';
import type {ImportDraft} from '../useImportDraft';
import type {PriceListFile} from '../usePriceListFile';
import {AnswerFields} from './AnswerFields';
import {ColumnFields} from './ColumnFields';
import {FileCard} from './FileCard';

export function QuestionsStep({
  file,
  draft,
}: {
  file: PriceListFile;
  draft: ImportDraft;
}) {
  const {t} = useTranslation();
  const {form, isReadable} = draft;
  return (
    <Screen
      title={t('priceLists.import.heading')}
      footer={
        <SendButton
          label={t('priceLists.questions.next')}
          disabled={!isReadable}
          failure={
            isReadable
              ? (form.failure ?? form.blocked)
              : t('priceLists.questions.needsColumns')
          }
          onPress={form.submit}
        />
      }>
      <Scroll>
        <FileCard file={file} />
        {isReadable && <AnswerFields draft={draft} />}
        <ColumnFields table={file.table} draft={draft} />
      </Scroll>
    </Screen>
  );
}
