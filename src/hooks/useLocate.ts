import {useTranslation} from 'react-i18next';
import type {Point} from '../../models/geo/point';
import {useOverlays} from '../components/overlays/overlayContext';
import {readPosition} from '../features/position/positionSlice';
import type {Precision} from '../ports/location';
import {useAppDispatch, useAppSelector} from '../store';
import {useOutsideApps} from './useOutsideApps';

/** Reads the position at the user's request, and says why if there is none. */
export function useLocate(
  precision: Precision,
  onFound: (point: Point) => void,
  withinMetres = Infinity,
) {
  const {t} = useTranslation();
  const {toast} = useOverlays();
  const {openSettings} = useOutsideApps();
  const dispatch = useAppDispatch();
  return {
    locating: useAppSelector(state => state.position.status === 'reading'),
    async locate() {
      const outcome = await dispatch(readPosition(precision));
      if (outcome.status === 'found' && outcome.withinMetres <= withinMetres) {
        return onFound(outcome.point);
      }
      const cause = outcome.status === 'found' ? 'rough' : outcome.status;
      toast({
        tone: 'warning',
        text: t(`map.cannotLocate.${cause}`),
        action:
          cause === 'unavailable'
            ? undefined
            : {label: t('common.openSettings'), onPress: openSettings},
      });
    },
  };
}
