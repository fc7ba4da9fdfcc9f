import {useState, type ReactNode} from 'react';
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
  return opened && from.data !== undefined ? (
    children(from.data)
  ) : (
    <Screen title={title}>
      <Loaded from={{...from, data: undefined}}>{() => null}</Loaded>
    </Screen>
  );
}
