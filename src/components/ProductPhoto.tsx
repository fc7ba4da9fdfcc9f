import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {Category} from '../../models/products/category';
import {themedStyles} from '../context/lookContext';
import {useServices} from '../context/servicesContext';
import {Icon, type IconName} from './Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  produce: 'leaf-outline',
  meat: 'restaurant-outline',
  seafood: 'fish-outline',
  dairy: 'egg-outline',
  bakery: 'pizza-outline',
  pantry: 'basket-outline',
  drinks: 'wine-outline',
  cleaning: 'sparkles-outline',
  packaging: 'cube-outline',
  hardware: 'hammer-outline',
  other: 'pricetag-outline',
};

interface Props {
  photoKey: string | undefined;
  category: Category;
  /** Without one it fills the width of its parent. */
  size?: number;
}

/** A square photo, or the category's icon where there is none or it won't load. */
export function ProductPhoto({photoKey, category, size}: Props) {
  const styles = useStyles();
  const {media} = useServices();
  const [failedUri, setFailedUri] = useState<string>();
  const uri = photoKey && media?.urlFor(photoKey);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        size ? [styles.thumbnail, {width: size}] : styles.wide,
      ]}>
      {uri && uri !== failedUri ? (
        <Image
          source={{uri}}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={CATEGORY_ICONS[category]}
          size={size ? size * 0.42 : 48}
          color="mutedOnRaised"
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    frame: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.raised,
    },
    thumbnail: {borderRadius: 12},
    wide: {width: '100%'},
  }),
);
