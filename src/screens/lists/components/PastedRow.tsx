import {StyleSheet, View} from 'react-native';
import type {PastedLine} from '../../../../models/lists/paste';
import {Badge} from '../../../components/Badge';
import {Notice} from '../../../components/Notice';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {RowCard} from './RowCard';
import {Tick} from './Tick';

const QUOTED_CHARACTERS = 60;

interface Props {
  line: PastedLine;
  chosen: boolean;
  onChoose(chosen: boolean): void;
}

export function PastedRow({line: {text, item, flaw}, chosen, onChoose}: Props) {
  const format = useFormat();
  if (flaw) {
    return (
      <Notice
        tone="warning"
        text={`${text.slice(0, QUOTED_CHARACTERS)}\n${format.reason(flaw)}`}
      />
    );
  }
  const times = item.quantity !== '1' && `× ${format.number(item.quantity)}`;
  const amount = [item.wanted && format.amount(item.wanted), times]
    .filter(Boolean)
    .join(' ');
  return (
    <RowCard>
      <Tick label={item.label} ticked={chosen} onChange={onChoose} />
      <Txt
        kind="strong"
        color={chosen ? 'text' : 'muted'}
        grow
        style={styles.cell}>
        {item.label}
      </Txt>
      {!!amount && (
        <View style={styles.cell}>
          <Badge label={amount} />
        </View>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  cell: {paddingVertical: 8, paddingRight: 12},
});
