import {StyleSheet} from 'react-native';
import {useLook} from '../context/lookContext';
import {tint, type Tone} from '../theme/theme';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {Column, Row} from './layout';
import {Txt} from './Txt';
import {useSpoken} from './useSpoken';

const ICONS: Record<Tone, IconName> = {
  primary: 'information-circle',
  muted: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface Props {
  text: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function Notice({text, tone = 'primary', action}: Props) {
  const {colors} = useLook();
  useSpoken(tone === 'danger' && text);
  return (
    <Column
      gap={8}
      style={[styles.notice, {backgroundColor: tint(colors[tone])}]}>
      <Row top role={tone === 'danger' ? 'alert' : undefined}>
        <Icon name={ICONS[tone]} color={tone} size={18} />
        <Txt kind="caption" grow>
          {text}
        </Txt>
      </Row>
      {action && <Button small {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: {padding: 12, borderRadius: 12},
});
