import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Defaults} from '../../../../models/priceLists/preview';
import {CardList} from '../../../components/CardList';
import {Chip} from '../../../components/Chip';
import {Column, Row} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {SendButton} from '../../../components/SendButton';
import {useFormat} from '../../../context/localeContext';
import {useCounted} from '../../../hooks/useCounted';
import type {ImportDraft} from '../useImportDraft';
import {useImportRun} from '../useImportRun';
import type {PriceListFile} from '../usePriceListFile';
import {FileCard} from './FileCard';
import {PreviewNotices} from './PreviewNotices';
import {PreviewRow} from './PreviewRow';
import {DoneStep, ProgressStep} from './RunSteps';

const GROUPS = ['changed', 'added', 'problems', 'unchanged', 'notes'] as const;

interface Props {
  file: PriceListFile;
  draft: ImportDraft;
  defaults: Defaults;
}

export function PreviewStep({file, draft, defaults}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const counted = useCounted();
  const {preview, room} = draft;
  const run = useImportRun(draft, defaults);
  const [wanted, setWanted] = useState<(typeof GROUPS)[number]>();
  const filled = GROUPS.filter(each => preview[each].length > 0);
  const group = filled.find(each => each === wanted) ?? filled[0] ?? 'added';
  const entries = useMemo(
    () =>
      preview[group].map((entry, index) => ({id: `${group}${index}`, entry})),
    [preview, group],
  );

  if (run.outcome) {
    return <DoneStep outcome={run.outcome} preview={preview} file={file} />;
  }
  if (run.progress) {
    return <ProgressStep {...run.progress} />;
  }
  const header = (
    <Column gap={8} style={styles.header}>
      <FileCard file={file} />
      {preview.unchanged.length > 0 &&
        preview.added.length + preview.changed.length === 0 && (
          <Notice tone="success" text={t('priceLists.preview.upToDate')} />
        )}
      <PreviewNotices draft={draft} />
      <Row wrap gap={6}>
        {filled.map(each => (
          <Chip
            key={each}
            role="radio"
            label={t(`priceLists.preview.groups.${each}`)}
            count={format.number(preview[each].length)}
            chosen={each === group}
            onPress={() => setWanted(each)}
          />
        ))}
      </Row>
    </Column>
  );
  return (
    <Screen
      title={t('priceLists.preview.title')}
      footer={
        <SendButton
          label={
            run.due > 0
              ? t('priceLists.preview.confirm', counted(run.due))
              : t('priceLists.preview.nothing')
          }
          disabled={run.due === 0}
          failure={run.failure}
          onPress={run.start}
          second={{
            label: t('priceLists.preview.adjust'),
            onPress: draft.askAgain,
          }}
        />
      }>
      <CardList
        data={entries}
        ListHeaderComponent={header}
        renderItem={({item, index}) => (
          <PreviewRow
            entry={item.entry}
            defaults={defaults}
            fits={index < room}
            isProblem={group === 'problems'}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingVertical: 8},
});
