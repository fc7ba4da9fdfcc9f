import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Refusal} from '../../../models/refusal';
import {MINUTE, utcDayOf} from '../../../models/time';
import {useOverlays} from '../../components/overlays/overlayContext';
import {useServices} from '../../context/servicesContext';
import {useExportFileMutation} from '../../features/priceLists/priceListsApi';
import {sheetWordsOf} from '../../features/priceLists/sheetWords';
import {useAttempt} from '../../hooks/useAttempt';
import type {Exportable} from '../../services/priceLists.service';

const XLSX =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const today = () =>
  utcDayOf(Date.now() - new Date().getTimezoneOffset() * MINUTE);

/** The props of a button that saves a workbook where the user says. */
export function useExport(what: Exportable) {
  const {t} = useTranslation();
  const {toast} = useOverlays();
  const {files} = useServices();
  const attempt = useAttempt();
  const [exportFile] = useExportFileMutation();
  const [busy, setBusy] = useState(false);
  const kind = what === 'template' || what === 'catalog' ? what : 'requests';

  async function save() {
    const {base64} = await exportFile({what, words: sheetWordsOf(t)}).unwrap();
    const name = `${t(`priceLists.export.${kind}.file`)}-${today()}.xlsx`;
    const outcome = await files
      .save({name, mimeType: XLSX, base64})
      .catch(() => {
        throw new Refusal('priceLists.refusals.notSaved');
      });
    if (outcome === 'saved') {
      toast({text: t('priceLists.export.saved', {name})});
    }
  }

  return {
    label: t(`priceLists.export.${kind}.action`),
    icon: 'download-outline' as const,
    busy,
    async onPress() {
      setBusy(true);
      await attempt(save());
      setBusy(false);
    },
  };
}
