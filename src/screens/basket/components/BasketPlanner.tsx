import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {editsFor} from '../../../../models/basket/apply';
import type {BasketPlan} from '../../../../models/basket/plan';
import type {BasketChoice, ListWithItems} from '../../../../models/lists/list';
import type {Instant} from '../../../../models/time';
import {Button} from '../../../components/Button';
import {Fact} from '../../../components/Fact';
import {Column} from '../../../components/layout';
import {Loaded} from '../../../components/Loaded';
import {OldRateNote} from '../../../components/OldRateNote';
import {useOverlays} from '../../../components/overlays/overlayContext';
import {Screen} from '../../../components/Screen';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAttempt} from '../../../hooks/useAttempt';
import {useListEdits} from '../../../hooks/useLists';
import {useBasket} from '../useBasket';
import {BasketLines} from './BasketLines';
import {MatchSheet} from './MatchSheet';
import {PlanOption} from './PlanOption';

export function BasketPlanner({
  list: {id: listId, currency},
  items,
}: ListWithItems) {
  const {t} = useTranslation();
  const {toast} = useOverlays();
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const {editItems} = useListEdits();
  const loadable = useBasket(items, currency);
  const [stopCount, setStopCount] = useState<number>();
  const [openId, setOpenId] = useState<string>();
  const basket = loadable.data;
  const plans = basket?.plans ?? [];
  const plan =
    plans.find(({stops}) => stops.length === stopCount) ??
    plans[plans.length - 1];
  const open = items.find(({id}) => id === openId);

  async function choose(id: string, basketChoice: BasketChoice | null) {
    editItems(listId, [{id, basketChoice}]);
    setOpenId(undefined);
  }

  async function apply(chosen: BasketPlan, now: Instant) {
    const undo = editItems(listId, editsFor(chosen, now));
    navigation.replace('ListReview', {
      listId,
      itemIds: chosen.stops.flatMap(stop =>
        stop.lines.map(line => line.item.id),
      ),
    });
    toast({
      text: t('basket.applied'),
      action: {label: t('common.undo'), onPress: undo},
    });
  }

  return (
    <Screen
      title={t('basket.title')}
      footer={
        basket &&
        plan && (
          <Button
            label={t('basket.use')}
            onPress={() => attempt(apply(plan, basket.now))}
          />
        )
      }>
      <Loaded from={loadable}>
        {loaded => (
          <BasketLines
            basket={loaded}
            plan={plan}
            currency={currency}
            onOpen={item => setOpenId(item.id)}
            header={
              <Column gap={8}>
                <Fact
                  icon="git-compare-outline"
                  text={t('basket.compared', {
                    count: loaded.market.supplierCount,
                  })}
                />
                <OldRateNote
                  offers={Object.values(loaded.market.offersByItem).flatMap(
                    each => each ?? [],
                  )}
                  now={loaded.now}
                />
                {plans.map(each => (
                  <PlanOption
                    key={each.stops.length}
                    plan={each}
                    itemCount={loaded.wanted.length}
                    currency={currency}
                    chosen={each === plan}
                    onPress={() => setStopCount(each.stops.length)}
                  />
                ))}
              </Column>
            }
          />
        )}
      </Loaded>
      {basket && open && (
        <MatchSheet
          item={open}
          offers={basket.market.offersByItem[open.id] ?? []}
          now={basket.now}
          onChoose={choice => attempt(choose(open.id, choice))}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Screen>
  );
}
