import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {BackHandler, Platform} from 'react-native';
import type {Product} from '../../../models/products/product';

/** The ticked products, which stay ticked across searches. `ids` is null while not selecting. */
export function useSelection() {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const selecting = ids !== null;

  useFocusEffect(
    useCallback(() => {
      if (selecting && Platform.OS === 'android') {
        const back = BackHandler.addEventListener('hardwareBackPress', () => {
          setIds(null);
          return true;
        });
        return () => back.remove();
      }
    }, [selecting]),
  );

  const tick = useCallback((products: Product[], on: boolean) => {
    setIds(before => {
      const after = new Set(before);
      products.forEach(({id}) => (on ? after.add(id) : after.delete(id)));
      return after;
    });
  }, []);

  return {ids, tick, start: () => setIds(new Set()), end: () => setIds(null)};
}

export type Selection = ReturnType<typeof useSelection>;
