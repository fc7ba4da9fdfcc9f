import {useTranslation} from 'react-i18next';
import {
  MAX_FILE_MEGABYTES,
  MAX_ROWS,
} from '../../../../models/priceLists/limits';
import type {Reason} from '../../../../models/refusal';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Fact} from '../../../components/Fact';
import {Screen, Scroll} from '../../../components/Screen';
import {SendButton} from '../../../components/SendButton';
import {useFormat} from '../../../context/localeContext';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useExport} from '../useExport';

interface Props {
  busy: boolean;
  refusal: Reason | null;
  choose(): void;
  retry: (() => void) | null;
}

export function ChooseFileStep({busy, refusal, choose, retry}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const online = useIsOnline();
  const template = useExport('template');
  const limits = {megabytes: MAX_FILE_MEGABYTES, rows: format.number(MAX_ROWS)};
  return (
    <Screen
      title={t('priceLists.import.heading')}
      footer={
        <SendButton
          icon="folder-open-outline"
          label={t('priceLists.import.choose')}
          busy={busy}
          failure={refusal && format.reason(refusal)}
          onPress={choose}
          second={
            retry ? {label: t('common.retry'), onPress: retry} : undefined
          }
        />
      }>
      <Scroll>
        <EmptyState
          icon="document-attach-outline"
          title={t('priceLists.import.lead')}
          body={t('priceLists.import.body')}
        />
        <Card>
          <Fact
            icon="document-text-outline"
            text={t('priceLists.import.files', limits)}
          />
          <Fact icon="grid-outline" text={t('priceLists.import.needs')} />
          <Fact icon="sync-outline" text={t('priceLists.import.again')} />
        </Card>
        <Button look="plain" disabled={!online} {...template} />
      </Scroll>
    </Screen>
  );
}
