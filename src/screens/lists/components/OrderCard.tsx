import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import type {Offer} from '../../../../models/listings/offer';
import {listedPacks, type ListOrder} from '../../../../models/lists/review';
import {Card, Divider} from '../../../components/Card';
import {Fact} from '../../../components/Fact';
import {IconTile} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {RequestTotal} from '../../requests/components/RequestTotal';

interface Props extends PropsWithChildren {
  order: ListOrder;
  offers: Offer[];
}

/** One supplier's request, as it will be sent. */
export function OrderCard({order: {draft, items}, offers, children}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Row gap={12}>
        <IconTile name="storefront" />
        <Txt kind="heading" role="heading" grow>
          {draft.supplierName}
        </Txt>
      </Row>
      {draft.lines.map(line => {
        const listed = listedPacks(items, line);
        const stock =
          offers.find(offer => offer.id === line.productId)?.stock ?? 0;
        const packs = format.number(line.quantity);
        return (
          <Column key={line.productId} gap={2}>
            <Txt kind="strong">{`${packs} × ${line.name}`}</Txt>
            <Txt kind="caption" color="muted">
              {format.linePrice(draft, line)}
            </Txt>
            {Number(listed) !== line.quantity && (
              <Fact
                icon="arrow-up-circle-outline"
                text={t('lists.review.rounded', {
                  listed: format.number(listed),
                  packs,
                })}
              />
            )}
            {line.quantity > stock && (
              <Fact
                icon="alert-circle-outline"
                text={t('requests.overStock', {stock: format.number(stock)})}
              />
            )}
          </Column>
        );
      })}
      <Divider />
      <RequestTotal request={draft} />
      {children}
    </Card>
  );
}
