import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COMPARE_RANGE} from '../../../../models/compare/compare';
import {Button} from '../../../components/Button';
import {FloatingBar} from '../../../components/FloatingBar';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/layout';
import {ProductPhoto} from '../../../components/ProductPhoto';
import {Txt} from '../../../components/Txt';
import {compareCleared} from '../../../features/compare/compareSlice';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../../store';

export function CompareTray() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {navigate} = useAppNavigation();
  const compared = useAppSelector(state => state.compare.products);
  const isReady = compared.length >= COMPARE_RANGE.min;
  return (
    compared.length > 0 && (
      <FloatingBar style={styles.tray}>
        <Row gap={4} grow>
          {compared.map(({id, photoKeys, category}) => (
            <View key={id} style={isReady && styles.overlapping}>
              <ProductPhoto
                photoKey={photoKeys[0]}
                category={category}
                size={40}
              />
            </View>
          ))}
          {!isReady && (
            <Txt kind="caption" color="muted" grow style={styles.hint}>
              {t('compare.needsAnother')}
            </Txt>
          )}
        </Row>
        {isReady && (
          <Button
            small
            label={t('compare.open', {count: compared.length})}
            onPress={() => navigate('Compare', undefined, {pop: true})}
          />
        )}
        <IconButton
          icon="close"
          label={t('compare.clear')}
          onPress={() => dispatch(compareCleared())}
        />
      </FloatingBar>
    )
  );
}

const styles = StyleSheet.create({
  tray: {flexDirection: 'row', alignItems: 'center', gap: 4, paddingRight: 6},
  overlapping: {
    flexShrink: 1,
    borderRadius: 12,
    overflow: 'hidden',
    alignItems: 'center',
  },
  hint: {paddingLeft: 6},
});
