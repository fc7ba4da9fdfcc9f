import {useTranslation} from 'react-i18next';
import {selectIsOnline} from '../features/connection/connectionSlice';
import {useAppSelector} from '../store';
import {Button, type ButtonProps} from './Button';
import {Column} from './layout';
import {Notice} from './Notice';
import {Txt} from './Txt';

interface Props extends ButtonProps {
  /** Why the last try failed. */
  failure?: string | null;
}

/** A button whose action needs the server: offline it is disabled, and says why. */
export function SendButton({failure, ...button}: Props) {
  const {t} = useTranslation();
  const online = useAppSelector(selectIsOnline);
  return (
    <Column gap={8}>
      {!!failure && <Notice tone="danger" text={failure} />}
      <Button {...button} disabled={button.disabled || !online} />
      {!online && !failure && (
        <Txt kind="caption" color="muted" align="center">
          {t('common.needsConnection')}
        </Txt>
      )}
    </Column>
  );
}
