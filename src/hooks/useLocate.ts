import {useTranslation} from 'react-i18next';
import type {Point} from '../../models/geo/point';
import {useOverlays} from '../components/overlays/overlayContext';
import {readPosition} from '../features/position/positionSlice';
import {useAppDispatch, useAppSelector} from '../store';
import {useOutsideApps} from './useOutsideApps';

/** Reads the position at the user's request, and says why if there is none. */
export function useLocate(onFound: (point: Point) => void) {
  const {t} = useTranslation();
  const {toast} = useOverlays();
  const {openSettings} = useOutsideApps();
  const dispatch = useAppDispatch();
  return {
    locating: useAppSelector(state => state.position.status === 'reading'),
    async locate() {
      const outcome = await dispatch(readPosition());
      if (outcome.status === 'found') {
        onFound(outcome.point);
      } else {
        toast({
          tone: 'warning',
          text: t(`map.cannotLocate.${outcome.status}`),
          action:
            outcome.status === 'refused'
              ? {label: t('common.openSettings'), onPress: openSettings}
              : undefined,
        });
      }
    },
  };
}
