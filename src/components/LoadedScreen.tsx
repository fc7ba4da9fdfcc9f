import {Fragment, useState, type ReactNode} from 'react';
import {selectIsOnline} from '../features/connection/connectionSlice';
import {useAppSelector} from '../store';
import {Loaded, type Loadable} from './Loaded';
import {Screen} from './Screen';

interface Props<Data> {
  title: string;
  from: Loadable<Data>;
  /** The whole screen, header and footer included. */
  children(data: Data): ReactNode;
}

/**
 * For a form. It opens on the server's data, since a stored copy could bring
 * back values that were changed on another phone; offline, the copy will do.
 */
export function LoadedScreen<Data>({title, from, children}: Props<Data>) {
  const online = useAppSelector(selectIsOnline);
  const [opened, setOpened] = useState(false);
  if (!opened && from.data !== undefined && !(from.isStored && online)) {
    setOpened(true);
  }
  // A form that opened on the copy starts again when the server answers.
  const [confirmed, setConfirmed] = useState(false);
  if (!confirmed && from.data !== undefined && !from.isStored) {
    setConfirmed(true);
  }
  return opened && from.data !== undefined ? (
    <Fragment key={String(confirmed)}>{children(from.data)}</Fragment>
  ) : (
    <Screen title={title}>
      <Loaded from={{...from, data: undefined}}>{() => null}</Loaded>
    </Screen>
  );
}
