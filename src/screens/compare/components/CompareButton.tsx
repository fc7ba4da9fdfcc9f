import {useTranslation} from 'react-i18next';
import {COMPARE_RANGE} from '../../../../models/compare/compare';
import {Button} from '../../../components/Button';
import {useOverlays} from '../../../components/overlays/overlayContext';
import {
  addedToCompare,
  removedFromCompare,
  type Compared,
} from '../../../features/compare/compareSlice';
import {useAppDispatch, useAppSelector} from '../../../store';

export function CompareButton({product}: {product: Compared}) {
  const {t} = useTranslation();
  const {toast} = useOverlays();
  const dispatch = useAppDispatch();
  const compared = useAppSelector(state => state.compare.products);
  const isIn = compared.some(({id}) => id === product.id);

  function toggle() {
    if (isIn) {
      dispatch(removedFromCompare(product.id));
    } else if (compared.length < COMPARE_RANGE.max) {
      dispatch(addedToCompare(product));
    } else {
      toast({text: t('compare.full', COMPARE_RANGE), tone: 'warning'});
    }
  }

  return (
    <Button
      small
      look="tinted"
      icon={isIn ? 'checkmark-circle' : 'git-compare-outline'}
      label={t(isIn ? 'compare.added' : 'compare.add')}
      onPress={toggle}
    />
  );
}
