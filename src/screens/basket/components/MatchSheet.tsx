import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {alternativesFor, pinnedIdOf} from '../../../../models/basket/need';
import type {Offer} from '../../../../models/listings/offer';
import type {BasketChoice, ListItem} from '../../../../models/lists/list';
import type {Instant} from '../../../../models/time';
import {Button} from '../../../components/Button';
import {Row} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {Section} from '../../../components/Settings';
import {Sheet} from '../../../components/Sheet';
import {useItemTitle} from '../useItemTitle';
import {MatchRow} from './MatchRow';

const SHOWN_AT_FIRST = 10;

interface Props {
  item: ListItem;
  offers: Offer[];
  now: Instant;
  onChoose(choice: BasketChoice | null): void;
  onClose(): void;
}

export function MatchSheet({item, offers, now, onChoose, onClose}: Props) {
  const {t} = useTranslation();
  const titleOf = useItemTitle();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const alternatives = alternativesFor(item, offers, now);
  const kinds = (['matches', 'mentions'] as const).filter(
    kind => alternatives[kind].length > 0,
  );
  return (
    <Sheet
      title={titleOf(item)}
      onClose={onClose}
      footer={
        <Row wrap>
          {item.basketChoice?.kind !== 'leftOut' && (
            <Button
              grow
              look="tinted"
              tone="danger"
              label={t('basket.leaveOut')}
              onPress={() => onChoose({kind: 'leftOut'})}
            />
          )}
          {item.basketChoice && (
            <Button
              grow
              look="tinted"
              label={t('basket.automatic')}
              onPress={() => onChoose(null)}
            />
          )}
        </Row>
      }>
      <Notice
        text={t(kinds.length > 0 ? 'basket.pinHint' : 'basket.noOffers')}
      />
      {kinds.map(kind => (
        <Section key={kind} title={t(`basket.${kind}`)}>
          {alternatives[kind].slice(0, shown).map(purchase => (
            <MatchRow
              key={purchase.offer.id}
              title={purchase.offer.supplierName}
              purchase={purchase}
              pinned={pinnedIdOf(item) === purchase.offer.id}
              onPress={() =>
                onChoose({kind: 'pinned', productId: purchase.offer.id})
              }
            />
          ))}
          {alternatives[kind].length > shown && (
            <Button
              small
              look="plain"
              label={t('common.showMore')}
              onPress={() => setShown(shown * 3)}
            />
          )}
        </Section>
      ))}
    </Sheet>
  );
}
