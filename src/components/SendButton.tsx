import {useTranslation} from 'react-i18next';
import {selectIsOnline} from '../features/connection/connectionSlice';
import {useAppSelector} from '../store';
import {Button, type ButtonProps} from './Button';
import {Column, Row} from './layout';
import {Notice} from './Notice';
import {Txt} from './Txt';

interface Props extends ButtonProps {
  /** Why the last try failed. */
  failure?: string | null;
  /** A lesser action, beside the main one. */
  second?: ButtonProps;
}

/** A button whose action needs the server: offline it is disabled, and says why. */
export function SendButton({failure, second, ...button}: Props) {
  const {t} = useTranslation();
  const online = useAppSelector(selectIsOnline);
  return (
    <Column gap={8}>
      {!!failure && <Notice tone="danger" text={failure} />}
      <Row wrap>
        {second && (
          <Button
            grow
            look="tinted"
            {...second}
            disabled={second.disabled || button.busy || !online}
          />
        )}
        <Button grow {...button} disabled={button.disabled || !online} />
      </Row>
      {!online && !failure && !button.small && (
        <Txt kind="caption" color="muted" align="center">
          {t('common.needsConnection')}
        </Txt>
      )}
    </Column>
  );
}
