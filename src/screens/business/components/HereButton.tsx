import {useTranslation} from 'react-i18next';
import type {Point} from '../../../../models/geo/point';
import {Button} from '../../../components/Button';
import {useLocate} from '../../../hooks/useLocate';

interface Props {
  onFound(point: Point): void;
  withinMetres?: number;
}

export function HereButton({onFound, withinMetres}: Props) {
  const {t} = useTranslation();
  const {locate, locating} = useLocate('exact', onFound, withinMetres);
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
