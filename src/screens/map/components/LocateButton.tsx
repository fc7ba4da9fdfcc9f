import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {useLocate} from '../../../hooks/useLocate';

export function LocateButton({onFound}: {onFound(): void}) {
  const {t} = useTranslation();
  const {locate, locating} = useLocate('rough', onFound);
  return (
    <IconButton
      icon="locate"
      color="onFill"
      label={t('map.locate')}
      disabled={locating}
      onPress={locate}
    />
  );
}
