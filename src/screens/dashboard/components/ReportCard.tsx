import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Txt} from '../../../components/Txt';

export const ReportCard = ({
  title,
  children,
}: PropsWithChildren<{title: string}>) => (
  <Card style={styles.card}>
    <Txt kind="heading" role="heading">
      {title}
    </Txt>
    {children}
  </Card>
);

const styles = StyleSheet.create({card: {gap: 12, borderRadius: 24}});
