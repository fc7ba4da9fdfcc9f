import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Listing} from '../../../../models/listings/listing';
import {Column, Row} from '../../../components/layout';
import {ProductPhoto} from '../../../components/ProductPhoto';
import {Tappable} from '../../../components/Tappable';
import {themedStyles} from '../../../context/lookContext';

export function Gallery({listing: {photoKeys, category}}: {listing: Listing}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [chosen, setChosen] = useState(0);
  const shown = photoKeys[chosen] ?? photoKeys[0];
  return (
    !!shown && (
      <Column gap={8} style={styles.gallery}>
        <View style={styles.photo}>
          <ProductPhoto photoKey={shown} category={category} />
        </View>
        {photoKeys.length > 1 && (
          <Row gap={2}>
            {photoKeys.map((key, index) => (
              <Tappable
                key={key}
                role="radio"
                aria-checked={key === shown}
                aria-label={t('explore.product.photo', {
                  number: index + 1,
                  count: photoKeys.length,
                })}
                onPress={() => setChosen(index)}
                style={[styles.thumbnail, key === shown && styles.chosen]}>
                <ProductPhoto photoKey={key} category={category} size={42} />
              </Tappable>
            ))}
          </Row>
        )}
      </Column>
    )
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    gallery: {alignItems: 'center'},
    photo: {width: '100%', maxWidth: 400, borderRadius: 24, overflow: 'hidden'},
    thumbnail: {borderRadius: 14, borderWidth: 2, borderColor: 'transparent'},
    chosen: {borderColor: colors.primary},
  }),
);
