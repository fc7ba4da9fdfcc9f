import {selectIsOnline} from '../features/connection/connectionSlice';
import {useAppSelector} from '../store';

export const useIsOnline = () => useAppSelector(selectIsOnline);
