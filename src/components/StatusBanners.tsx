import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {themedStyles} from '../context/lookContext';
import {
  selectConnection,
  storageWarningCleared,
} from '../features/connection/connectionSlice';
import {useAppDispatch, useAppSelector} from '../store';
import {GUTTER} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './layout';
import {Txt} from './Txt';

function Banner({
  icon,
  text,
  children,
}: PropsWithChildren<{icon: IconName; text: string}>) {
  return (
    <Row role="status" aria-live="polite" style={useStyles().banner}>
      <Icon name={icon} size={18} color="onPlan" />
      <Txt kind="caption" color="onPlan">
        {text}
      </Txt>
      {children}
    </Row>
  );
}

export function StatusBanners() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const connection = useAppSelector(selectConnection);
  const storageFull = useAppSelector(state => state.connection.storageFull);
  return (
    <>
      {connection !== 'online' && (
        <Banner
          icon="cloud-offline"
          text={t(
            connection === 'noNetwork'
              ? 'common.offlineBanner'
              : 'common.unreachableBanner',
          )}
        />
      )}
      {storageFull && (
        <Banner icon="warning" text={t('common.refusals.storageFull')}>
          <IconButton
            icon="close"
            color="onPlan"
            label={t('common.close')}
            onPress={() => dispatch(storageWarningCleared())}
          />
        </Banner>
      )}
    </>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    banner: {
      justifyContent: 'center',
      paddingHorizontal: GUTTER,
      paddingVertical: 8,
      backgroundColor: colors.offline,
    },
  }),
);
