import {useTranslation} from 'react-i18next';
import type {NamedAction} from '../../../components/ActionMenu';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';

interface Props {
  add: NamedAction;
  importList: NamedAction;
  /** Given when a search or a filter hides the products. */
  onShowAll?(): void;
}

export function EmptyCatalog({add, importList, onShowAll}: Props) {
  const {t} = useTranslation();
  return onShowAll ? (
    <EmptyState
      icon="search-outline"
      title={t('priceLists.catalog.noMatch')}
      action={{
        label: t('priceLists.catalog.showAll'),
        look: 'tinted',
        onPress: onShowAll,
      }}
    />
  ) : (
    <EmptyState
      icon="cube-outline"
      title={t('priceLists.catalog.empty')}
      body={t('priceLists.catalog.emptyBody')}
      action={add}>
      <Button look="plain" {...importList} />
    </EmptyState>
  );
}
