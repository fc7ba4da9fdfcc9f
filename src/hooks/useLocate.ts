import {useTranslation} from 'react-i18next';
import type {Point} from '../../models/geo/point';
import {useOverlays} from '../components/overlays/overlayContext';
import {readPosition} from '../features/position/positionSlice';
import type {Precision} from '../ports/location';
import {useAppDispatch, useAppSelector} from '../store';
import {useOutsideApps} from './useOutsideApps';

/** Further off than this, directions lead to another block. */
const EXACT_METRES = 100;

/** Reads the position at the user's request, and says why if there is none. */
export function useLocate(
  precision: Precision,
  onFound: (point: Point) => void,
) {
  const {t} = useTranslation();
  const {toast} = useOverlays();
  const {openSettings} = useOutsideApps();
  const dispatch = useAppDispatch();
  return {
    locating: useAppSelector(state => state.position.status === 'reading'),
    async locate() {
      const outcome = await dispatch(readPosition(precision));
      if (outcome.status !== 'found') {
        toast({
          tone: 'warning',
          text: t(`map.cannotLocate.${outcome.status}`),
          action:
            outcome.status === 'refused'
              ? {label: t('common.openSettings'), onPress: openSettings}
              : undefined,
        });
      } else if (precision === 'exact' && outcome.withinMetres > EXACT_METRES) {
        toast({tone: 'warning', text: t('map.cannotLocate.rough')});
      } else {
        onFound(outcome.point);
      }
    },
  };
}
