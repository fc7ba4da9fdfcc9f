import {useTranslation} from 'react-i18next';
import type {RequestStatus} from '../../../../models/requests/request';
import {Badge} from '../../../components/Badge';

const LOOKS = {
  pending: {tone: 'warning', icon: 'time'},
  accepted: {tone: 'primary', icon: 'thumbs-up'},
  fulfilled: {tone: 'success', icon: 'checkmark-done'},
  rejected: {tone: 'danger', icon: 'close-circle'},
  cancelled: {tone: 'muted', icon: 'ban'},
} as const;

export function StatusBadge({status}: {status: RequestStatus}) {
  const {t} = useTranslation();
  return <Badge {...LOOKS[status]} label={t(`requests.status.${status}`)} />;
}
