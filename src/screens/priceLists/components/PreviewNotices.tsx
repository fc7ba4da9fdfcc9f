import {useTranslation} from 'react-i18next';
import {SUSPECT_FACTOR} from '../../../../models/priceLists/preview';
import {Fact} from '../../../components/Fact';
import {Notice} from '../../../components/Notice';
import {useFormat} from '../../../context/localeContext';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useCounted} from '../../../hooks/useCounted';
import type {ImportDraft} from '../useImportDraft';
import {DecimalReading} from './DecimalReading';

const SUMMED_UP = ['priceRounded', 'codeRepeated'] as const;

/** What the supplier must know before importing, whichever rows they look at. */
export function PreviewNotices({draft}: {draft: ImportDraft}) {
  const {t} = useTranslation();
  const format = useFormat();
  const counted = useCounted();
  const {navigate} = useAppNavigation();
  const {added, problems, notes, suspectCount, otherCurrencyCount} =
    draft.preview;
  const leftOut = added.length - draft.room;
  const facts = [
    ['leftOut', problems.length] as const,
    ...SUMMED_UP.map(
      cause =>
        [cause, notes.filter(note => note.cause === cause).length] as const,
    ),
  ];
  return (
    <>
      <DecimalReading draft={draft} />
      {leftOut > 0 && (
        <Notice
          tone="warning"
          text={t('priceLists.preview.noRoom', {
            ...counted(leftOut),
            room: format.number(draft.room),
          })}
          action={{
            look: 'tinted',
            label: t('products.upgrade.confirm'),
            onPress: () => navigate('Plans'),
          }}
        />
      )}
      {suspectCount > 0 && (
        <Notice
          tone="warning"
          text={t('priceLists.preview.suspect', {
            ...counted(suspectCount),
            factor: SUSPECT_FACTOR,
          })}
        />
      )}
      {otherCurrencyCount > 0 && !draft.form.values.forAll && (
        <Notice
          tone="warning"
          text={t(
            'priceLists.preview.ownCurrency',
            counted(otherCurrencyCount),
          )}
        />
      )}
      {added.length > 0 && leftOut <= 0 && draft.room < Infinity && (
        <Fact
          icon="checkmark-circle-outline"
          text={t('priceLists.preview.room', counted(draft.room))}
        />
      )}
      {facts.map(
        ([fact, count]) =>
          count > 0 && (
            <Fact
              key={fact}
              icon="information-circle-outline"
              text={t(`priceLists.preview.${fact}`, counted(count))}
            />
          ),
      )}
    </>
  );
}
