import {useTranslation} from 'react-i18next';
import {Scroll} from '../../../components/Screen';
import {Locked} from '../../plans/components/Locked';

export function PromotionsLocked() {
  const {t} = useTranslation();
  return (
    <Scroll>
      <Locked title={t('promotions.locked')} body={t('promotions.pitch')} />
    </Scroll>
  );
}
