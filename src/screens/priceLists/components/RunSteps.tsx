import {useTranslation} from 'react-i18next';
import type {ImportOutcome} from '../../../../models/priceLists/actions';
import type {Preview} from '../../../../models/priceLists/preview';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Row} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {ProgressBar} from '../../../components/ProgressBar';
import {Screen, Scroll} from '../../../components/Screen';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {useAppNavigation, useShowTab} from '../../../hooks/useAppNavigation';
import {useCounted} from '../../../hooks/useCounted';
import type {PriceListFile} from '../usePriceListFile';
import {FileCard} from './FileCard';

export function ProgressStep({done, total}: {done: number; total: number}) {
  const {t} = useTranslation();
  const format = useFormat();
  const label = t('priceLists.run.progress', {
    done: format.number(done),
    total: format.number(total),
  });
  return (
    <Screen title={t('priceLists.import.heading')}>
      <Scroll>
        <EmptyState
          icon="cloud-upload-outline"
          title={t('priceLists.run.title')}
          body={t('priceLists.run.body')}
        />
        <ProgressBar label={label} share={done / total} />
        <Txt kind="price" align="center" aria-live="polite">
          {label}
        </Txt>
      </Scroll>
    </Screen>
  );
}

interface DoneProps {
  outcome: ImportOutcome & {beyondPlan: number};
  preview: Preview;
  file: PriceListFile;
}

export function DoneStep({outcome, preview, file}: DoneProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const counted = useCounted();
  const showTab = useShowTab();
  const {navigate} = useAppNavigation();
  const figures = [
    ['added', outcome.added],
    ['changed', outcome.changed],
    ['beyondPlan', outcome.beyondPlan],
    ['problems', preview.problems.length],
  ] as const;
  return (
    <Screen
      title={t('priceLists.import.heading')}
      footer={
        <Button
          label={t('priceLists.run.toCatalog')}
          onPress={() => showTab('Catalog')}
        />
      }>
      <Scroll>
        {outcome.beyondPlan > 0 ? (
          <EmptyState
            icon="alert-circle-outline"
            tone="warning"
            title={t('priceLists.run.partly')}
            action={{
              label: t('products.upgrade.confirm'),
              onPress: () => navigate('Plans'),
            }}
          />
        ) : (
          <EmptyState
            icon="checkmark-circle-outline"
            tone="success"
            title={t('priceLists.run.done')}
          />
        )}
        <Card>
          {figures.map(
            ([figure, count]) =>
              (count > 0 || figure === 'changed') && (
                <Row key={figure}>
                  <Txt grow>{t(`priceLists.run.${figure}`)}</Txt>
                  <Txt kind="figure">{format.number(count)}</Txt>
                </Row>
              ),
          )}
        </Card>
        {outcome.skipped > 0 && (
          <Notice
            tone="warning"
            text={t('priceLists.skipped', counted(outcome.skipped))}
          />
        )}
        {file.tables.length > 1 && <FileCard file={file} />}
      </Scroll>
    </Screen>
  );
}
