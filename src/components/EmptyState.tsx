import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import type {Tone} from '../theme/theme';
import {Button, type ButtonProps} from './Button';
import {IconTile, type IconName} from './Icon';
import {Column} from './layout';
import {Txt} from './Txt';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  body?: string;
  tone?: Tone;
  /** The next step. */
  action?: ButtonProps;
}

export const EmptyState = ({
  icon,
  title,
  body,
  tone,
  action,
  children,
}: Props) => (
  <Column style={styles.state}>
    <IconTile name={icon} size={72} tone={tone} />
    <Txt kind="title" align="center">
      {title}
    </Txt>
    {!!body && (
      <Txt color="muted" align="center">
        {body}
      </Txt>
    )}
    {action && <Button {...action} />}
    {children}
  </Column>
);

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    paddingHorizontal: 20,
    paddingVertical: 40,
  },
});
