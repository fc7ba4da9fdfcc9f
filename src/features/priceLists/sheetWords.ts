import type {TFunction} from 'i18next';
import type {SheetWords} from '../../../models/priceLists/schemas';

export const sheetWordsOf = (t: TFunction): SheetWords => ({
  labels: {
    ...t('priceLists.fields', {returnObjects: true}),
    ...t('priceLists.sheet', {returnObjects: true}),
    deletedBuyer: t('requests.deletedParty'),
  },
  categories: t('common.categories', {returnObjects: true}),
  units: t('common.units', {returnObjects: true}),
  statuses: t('requests.status', {returnObjects: true}),
});
