import {useEffect} from 'react';
import {selectConnection} from '../features/connection/connectionSlice';
import {
  followNetwork,
  seekServer,
} from '../features/connection/followConnection';
import {followSession} from '../features/session/followSession';
import {useAppDispatch, useAppSelector} from '../store';

/** Follows the session and the connection for as long as the app is open. */
export function useBackgroundWork() {
  const dispatch = useAppDispatch();
  const connection = useAppSelector(selectConnection);
  useEffect(() => dispatch(followSession()), [dispatch]);
  useEffect(() => dispatch(followNetwork()), [dispatch]);
  useEffect(
    () => (connection === 'online' ? undefined : dispatch(seekServer())),
    [dispatch, connection],
  );
}
