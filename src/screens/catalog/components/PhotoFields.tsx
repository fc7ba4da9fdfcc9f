import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {MAX_PHOTOS} from '../../../../models/products/product';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {ProductPhoto} from '../../../components/ProductPhoto';
import {Section} from '../../../components/Settings';
import {Tappable} from '../../../components/Tappable';
import {themedStyles, useLook} from '../../../context/lookContext';
import {useServices} from '../../../context/servicesContext';
import {useOutsideApps} from '../../../hooks/useOutsideApps';
import type {PhotoUploads} from '../usePhotoUploads';

const SIDE = 100;

interface Props extends PhotoUploads {
  keys: string[];
  onChange(keys: string[]): void;
}

function RemoveButton({number, onPress}: {number: number; onPress(): void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Tappable
      aria-label={t('products.photos.remove', {number})}
      onPress={onPress}
      style={styles.remove}>
      <View style={styles.cross}>
        <Icon name="close" size={16} color="onFill" />
      </View>
    </Tappable>
  );
}

export function PhotoFields({
  keys,
  onChange,
  uploads,
  problem,
  pick,
  retry,
  abandon,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useLook();
  const {media} = useServices();
  const {openSettings} = useOutsideApps();
  const count = keys.length + uploads.length;
  const without = (key: string) => keys.filter(each => each !== key);

  if (!media) {
    return <Notice text={t('products.photos.unavailable')} />;
  }
  return (
    <Section title={t('products.photos.title', {count, max: MAX_PHOTOS})}>
      {count > 0 && (
        <Row wrap>
          {keys.map((key, index) => (
            <View key={key}>
              <Tappable
                aria-label={t('products.photos.makeCover', {number: index + 1})}
                onPress={() => onChange([key, ...without(key)])}>
                <ProductPhoto photoKey={key} category="other" size={SIDE} />
              </Tappable>
              {index === 0 && (
                <View style={styles.cover}>
                  <Badge
                    label={t('products.photos.cover')}
                    solid={{fill: 'primaryFill', ink: 'onFill'}}
                  />
                </View>
              )}
              <RemoveButton
                number={index + 1}
                onPress={() => onChange(without(key))}
              />
            </View>
          ))}
          {uploads.map(({photo, failed}, index) => (
            <View key={photo.uri} style={styles.upload}>
              <Image
                aria-hidden
                source={{uri: photo.uri}}
                style={[StyleSheet.absoluteFill, styles.faded]}
              />
              {failed ? (
                <>
                  <Icon name="alert-circle" size={28} color="danger" />
                  <RemoveButton
                    number={keys.length + index + 1}
                    onPress={() => abandon(photo)}
                  />
                </>
              ) : (
                <ActivityIndicator
                  aria-label={t('products.photos.uploading')}
                  color={colors.primary}
                />
              )}
            </View>
          ))}
        </Row>
      )}
      {uploads.some(({failed}) => failed) && (
        <Notice
          tone="danger"
          text={t('products.refusals.uploadFailed')}
          action={{label: t('products.photos.retry'), onPress: retry}}
        />
      )}
      {problem && (
        <Notice
          tone="warning"
          text={problem.text}
          action={
            problem.needsPermission
              ? {label: t('common.openSettings'), onPress: openSettings}
              : undefined
          }
        />
      )}
      <Row>
        {(['camera', 'gallery'] as const).map(origin => (
          <Button
            key={origin}
            small
            grow
            look="tinted"
            icon={origin === 'camera' ? 'camera' : 'images'}
            label={t(`products.photos.${origin}`)}
            disabled={count >= MAX_PHOTOS}
            onPress={() => pick(origin)}
          />
        ))}
      </Row>
    </Section>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    remove: {
      position: 'absolute',
      top: 0,
      right: 0,
      alignItems: 'flex-end',
      padding: 4,
    },
    cross: {padding: 4, borderRadius: 12, backgroundColor: colors.scrim},
    cover: {position: 'absolute', left: 4, bottom: 4, pointerEvents: 'none'},
    upload: {
      width: SIDE,
      height: SIDE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    faded: {opacity: 0.3, borderRadius: 12},
  }),
);
