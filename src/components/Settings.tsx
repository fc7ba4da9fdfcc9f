import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {StyleSheet} from 'react-native';
import type {Tone} from '../theme/theme';
import {Card, Divider} from './Card';
import {Icon, IconTile, type IconName} from './Icon';
import {Column} from './layout';
import {Tappable} from './Tappable';
import {Txt} from './Txt';

export const Section = ({
  title,
  children,
}: PropsWithChildren<{title: string}>) => (
  <Column gap={8}>
    <Txt kind="label" color="muted" role="heading">
      {title}
    </Txt>
    {children}
  </Column>
);

export const SettingsGroup = ({children}: PropsWithChildren) => (
  <Card style={styles.group}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={index}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ))}
  </Card>
);

interface RowProps {
  icon: IconName;
  label: string;
  onPress(): void;
  hint?: string;
  tone?: Tone;
  /** Shown in place of the chevron. */
  end?: ReactNode;
}

export const SettingsRow = ({
  icon,
  label,
  onPress,
  hint,
  tone,
  end,
}: RowProps) => (
  <Tappable onPress={() => onPress()} style={styles.row}>
    <IconTile name={icon} tone={tone} />
    <Column gap={0} grow>
      <Txt kind="strong" color={tone === 'danger' ? tone : 'text'}>
        {label}
      </Txt>
      {!!hint && (
        <Txt kind="caption" color="muted">
          {hint}
        </Txt>
      )}
    </Column>
    {end ?? <Icon name="chevron-forward" size={18} color="muted" />}
  </Tappable>
);

const styles = StyleSheet.create({
  group: {padding: 0, gap: 0},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12},
});
