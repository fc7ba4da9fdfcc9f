import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {whyMissing} from '../../../../models/basket/need';
import type {
  BasketLine,
  BasketPlan,
  Stop,
} from '../../../../models/basket/plan';
import {distanceKm} from '../../../../models/geo/point';
import type {ListItem} from '../../../../models/lists/list';
import {Card} from '../../../components/Card';
import {CardList} from '../../../components/CardList';
import {IconTile} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {useOrigin} from '../../../hooks/useOrigin';
import type {Basket} from '../useBasket';
import {useItemTitle} from '../useItemTitle';
import {MatchRow} from './MatchRow';

/** A null stop heads the items that the plan lacks. */
type Entry = {id: string} & (
  {stop: Stop | null} | {item: ListItem; line?: BasketLine}
);

interface Props {
  basket: Basket;
  plan: BasketPlan | undefined;
  currency: string;
  header: ReactElement;
  onOpen(item: ListItem): void;
}

export function BasketLines({basket, plan, currency, header, onOpen}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const titleOf = useItemTitle();
  const origin = useOrigin().point;
  const missing = [...(plan?.missing ?? basket.wanted), ...basket.leftOut];
  const entries: Entry[] = [
    ...(plan?.stops ?? []).flatMap(stop => [
      {id: stop.supplierId, stop},
      ...stop.lines.map(line => ({id: line.item.id, item: line.item, line})),
    ]),
    ...(missing.length > 0 ? [{id: 'missing', stop: null}] : []),
    ...missing.map(item => ({id: item.id, item})),
  ];

  function renderEntry({item: entry}: {item: Entry}) {
    if ('stop' in entry) {
      const {stop} = entry;
      return (
        <Row gap={12} style={styles.stop}>
          <IconTile
            name={stop ? 'storefront' : 'help'}
            tone={stop ? 'primary' : 'warning'}
          />
          <Column gap={0} grow>
            <Txt kind="heading" role="heading">
              {stop?.supplierName ?? t('basket.missing')}
            </Txt>
            {stop && (
              <Txt
                kind="caption"
                color="muted">{`${format.money(stop.total, currency)} · ${format.distance(distanceKm(origin, stop))}`}</Txt>
            )}
          </Column>
        </Row>
      );
    }
    const {item, line} = entry;
    const shown = line
      ? {purchase: line}
      : {
          note: t(
            `basket.why.${whyMissing(item, basket.market.offersByItem[item.id] ?? [], basket.now)}`,
          ),
        };
    return (
      <Card style={styles.line}>
        <MatchRow
          {...shown}
          title={titleOf(item)}
          pinned={item.basketChoice?.kind === 'pinned'}
          onPress={() => onOpen(item)}
        />
      </Card>
    );
  }

  return (
    <CardList
      data={entries}
      renderItem={renderEntry}
      getItemType={entry => String('stop' in entry)}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  stop: {paddingTop: 20, paddingBottom: 4},
  line: {marginTop: 6, paddingVertical: 10, paddingHorizontal: 12},
});
