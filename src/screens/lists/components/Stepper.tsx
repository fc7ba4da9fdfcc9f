import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ItemFields, ListItem} from '../../../../models/lists/list';
import {looseAmount, stepped} from '../../../../models/lists/quantity';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/layout';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';

interface Props {
  item: ListItem;
  onChange(changes: Partial<ItemFields>): void;
}

export function Stepper({item, onChange}: Props) {
  const {t} = useTranslation();
  const format = useFormat();

  function button(way: 'increase' | 'decrease') {
    const next = stepped(item, way === 'increase' ? 1 : -1);
    return (
      <IconButton
        icon={
          way === 'increase' ? 'add-circle-outline' : 'remove-circle-outline'
        }
        color="primary"
        label={t(`common.${way}`, {name: item.label})}
        disabled={next === null}
        onPress={() => next && onChange(next)}
      />
    );
  }

  return (
    <Row gap={0} style={styles.stepper}>
      {button('decrease')}
      <Txt kind="name">
        {format.number(looseAmount(item)?.size ?? item.quantity)}
      </Txt>
      {button('increase')}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The icon, and not its larger target, lines up with the price above.
  stepper: {marginRight: -11},
});
