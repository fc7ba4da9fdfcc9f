import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {useAppNavigation} from '../../../hooks/useAppNavigation';

/** Stands where a paid feature would be, and leads to the plans. */
export function Locked(words: {title: string; body: string}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return (
    <EmptyState
      {...words}
      icon="lock-closed-outline"
      action={{label: t('plans.see'), onPress: () => navigate('Plans')}}
    />
  );
}
