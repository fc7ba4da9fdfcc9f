import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {Reason} from '../../models/refusal';
import {useFormat} from '../context/localeContext';
import {themedStyles, useLook} from '../context/lookContext';
import {selectIsOnline} from '../features/connection/connectionSlice';
import {useAppSelector} from '../store';
import {GUTTER, shadows} from '../theme/theme';
import {EmptyState} from './EmptyState';
import {Row} from './layout';
import {Notice} from './Notice';
import {RowsSkeleton} from './Skeleton';
import {Txt} from './Txt';

export interface Loadable<Data> {
  data: Data | undefined;
  /** The data is from an earlier visit, and the server hasn't confirmed it. */
  isStored: boolean;
  loading: boolean;
  failure: Reason | undefined;
  retry(): void;
}

interface Props<Data> {
  from: Loadable<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** The loading, offline and error states around a screen's data. */
export function Loaded<Data>({
  from,
  skeleton = <RowsSkeleton />,
  children,
}: Props<Data>) {
  const {t} = useTranslation();
  const format = useFormat();
  const {colors} = useLook();
  const styles = useStyles();
  const online = useAppSelector(selectIsOnline);
  const retry = {label: t('common.retry'), onPress: from.retry};
  const failure = from.loading ? undefined : from.failure;

  if (from.data !== undefined) {
    return (
      <>
        {online && failure && (
          <View style={styles.failure}>
            <Notice
              tone="danger"
              text={format.reason(failure)}
              action={retry}
            />
          </View>
        )}
        {children(from.data)}
        {online && from.loading && (
          <Row style={styles.updating}>
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.primary}
            />
            <Txt kind="badge">{t('common.updating')}</Txt>
          </Row>
        )}
      </>
    );
  }
  if (!online) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.offline')}
        body={t('common.offlineState')}
        action={{...retry, look: 'tinted'}}
      />
    );
  }
  return failure ? (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      body={format.reason(failure)}
      action={retry}
    />
  ) : (
    skeleton
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    failure: {
      paddingHorizontal: GUTTER,
      paddingTop: 8,
      backgroundColor: colors.background,
    },
    updating: {
      position: 'absolute',
      top: 8,
      alignSelf: 'center',
      paddingHorizontal: 12,
      paddingVertical: 6,
      borderRadius: 20,
      pointerEvents: 'none',
      backgroundColor: colors.card,
      boxShadow: shadows.floating,
    },
  }),
);
