import {useTranslation} from 'react-i18next';
import type {Product} from '../../../models/products/product';
import type {Supplier} from '../../../models/suppliers/supplier';
import {LoadedScreen} from '../../components/LoadedScreen';
import {useCatalogSearch} from '../../hooks/useCatalogSearch';
import {bothLoaded} from '../../hooks/useLoadable';
import {useOwnBusiness} from '../../hooks/useSuppliers';
import {ChooseFileStep} from './components/ChooseFileStep';
import {PreviewStep} from './components/PreviewStep';
import {QuestionsStep} from './components/QuestionsStep';
import {useImportDraft} from './useImportDraft';
import {usePriceListFile, type PriceListFile} from './usePriceListFile';

interface StepsProps {
  file: PriceListFile;
  catalog: Product[];
  supplier: Supplier;
}

function Steps({file, catalog, supplier}: StepsProps) {
  const draft = useImportDraft(file.table, catalog, supplier);
  return draft.defaults ? (
    <PreviewStep file={file} draft={draft} defaults={draft.defaults} />
  ) : (
    <QuestionsStep file={file} draft={draft} />
  );
}

export function ImportPriceListScreen() {
  const {t} = useTranslation();
  const {file, ...picker} = usePriceListFile();
  const needed = bothLoaded(
    useCatalogSearch('', file !== null),
    useOwnBusiness(),
  );
  return file ? (
    <LoadedScreen title={t('priceLists.import.heading')} from={needed}>
      {([catalog, supplier]) => (
        <Steps
          key={file.table.name}
          file={file}
          catalog={catalog}
          supplier={supplier}
        />
      )}
    </LoadedScreen>
  ) : (
    <ChooseFileStep {...picker} />
  );
}
