import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import {useLook} from '../context/lookContext';
import {GUTTER} from '../theme/theme';
import {Card} from './Card';
import {Column, Row} from './layout';

interface BoneProps {
  width?: DimensionValue;
  height?: number;
}

export function Bone({width = '100%', height = 14}: BoneProps) {
  const {colors} = useLook();
  return (
    <View
      style={[styles.bone, {width, height, backgroundColor: colors.track}]}
    />
  );
}

/** Holds a screen's bones, and tells screen readers that it is loading. */
export function Skeleton({children}: PropsWithChildren) {
  const {t} = useTranslation();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.skeleton}>
      {children}
    </Column>
  );
}

export const RowsSkeleton = () => (
  <Skeleton>
    {[1, 2, 3, 4].map(row => (
      <Card key={row}>
        <Row gap={12}>
          <Bone width={48} height={48} />
          <Column grow>
            <Bone width="70%" />
            <Bone width="40%" />
          </Column>
        </Row>
      </Card>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  bone: {borderRadius: 8},
  skeleton: {flexShrink: 1, padding: GUTTER, overflow: 'hidden'},
});
