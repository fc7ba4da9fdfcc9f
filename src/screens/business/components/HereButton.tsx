import {useTranslation} from 'react-i18next';
import type {Point} from '../../../../models/geo/point';
import {Button} from '../../../components/Button';
import {useLocate} from '../../../hooks/useLocate';

export function HereButton({onFound}: {onFound(point: Point): void}) {
  const {t} = useTranslation();
  const {locate, locating} = useLocate('exact', onFound);
  return (
    <Button
      small
      look="tinted"
      icon="locate"
      label={t('map.locate')}
      busy={locating}
      onPress={locate}
    />
  );
}
