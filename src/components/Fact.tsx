import {Icon, type IconName} from './Icon';
import {Row} from './layout';
import {Txt} from './Txt';

/** A line of detail behind a small icon, or nothing if there is no text. */
export const Fact = ({icon, text}: {icon: IconName; text: string}) =>
  !!text && (
    <Row top>
      <Icon name={icon} size={17} color="muted" />
      <Txt kind="caption" color="muted" grow>
        {text}
      </Txt>
    </Row>
  );
