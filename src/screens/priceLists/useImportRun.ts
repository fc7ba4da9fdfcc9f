import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {priceReadWith} from '../../../models/priceLists/numbers';
import {
  importOf,
  SUSPECT_FACTOR,
  type Defaults,
} from '../../../models/priceLists/preview';
import {useOverlays} from '../../components/overlays/overlayContext';
import {useFormat} from '../../context/localeContext';
import {useImportProductsMutation} from '../../features/priceLists/priceListsApi';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCounted} from '../../hooks/useCounted';
import {reasonOf} from '../../services/failure.service';
import type {ImportDraft} from './useImportDraft';

export function useImportRun(
  {preview, room, twoWays}: ImportDraft,
  defaults: Defaults,
) {
  const {t} = useTranslation();
  const format = useFormat();
  const counted = useCounted();
  const {ask, toast} = useOverlays();
  const navigation = useAppNavigation();
  const [importProducts, {data, error, isLoading}] =
    useImportProductsMutation();
  const [{total, beyondPlan}, setStarted] = useState({total: 0, beyondPlan: 0});
  const due = Math.min(preview.added.length, room) + preview.changed.length;

  const doubts = [
    twoWays?.isDisputed &&
      t('priceLists.questions.reading', {
        example: twoWays.example,
        value: format.editable(priceReadWith(twoWays.example, twoWays.sign)),
      }),
    preview.suspectCount > 0 &&
      t('priceLists.preview.suspect', {
        ...counted(preview.suspectCount),
        factor: SUSPECT_FACTOR,
      }),
  ].filter(Boolean);

  const confirmDoubts = () =>
    ask({
      title: t('priceLists.preview.suspectTitle'),
      body: doubts.join(' '),
      confirm: t('priceLists.preview.suspectConfirm'),
    });

  async function start() {
    if (doubts.length > 0 && !(await confirmDoubts())) {
      return;
    }
    setStarted({
      total: due,
      beyondPlan: Math.max(0, preview.added.length - room),
    });
    const failure = (await importProducts(importOf(preview, defaults, room)))
      .error;
    if (!navigation.isFocused()) {
      toast(
        failure
          ? {text: t('priceLists.run.unfinished'), tone: 'danger'}
          : {text: t('priceLists.run.done')},
      );
    }
  }

  return {
    due,
    start,
    // The preview follows the live catalog, so it shrinks with each commit.
    progress: isLoading ? {total, done: Math.max(0, total - due)} : null,
    outcome: data && {...data, beyondPlan},
    // With nothing left to write, only the reply was lost.
    failure: error && due > 0 ? format.reason(reasonOf(error)) : null,
  };
}
