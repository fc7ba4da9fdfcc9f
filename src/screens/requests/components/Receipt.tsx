import {useTranslation} from 'react-i18next';
import {lineTotal} from '../../../../models/money/decimal';
import {buyersPrice} from '../../../../models/requests/draft';
import type {OrderRequest} from '../../../../models/requests/request';
import {DiscountBadge} from '../../../components/Badge';
import {Card, Divider} from '../../../components/Card';
import {Fact} from '../../../components/Fact';
import {Column, Row} from '../../../components/layout';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {RequestTotal} from './RequestTotal';

export function Receipt({request}: {request: OrderRequest}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {totalSupplier, supplierCurrency} = request;
  const isThirdCurrency = ![request.currency, request.localCurrency].includes(
    supplierCurrency,
  );
  return (
    <Card>
      {request.lines.map(line => {
        const {price, currency} = buyersPrice(request, line);
        return (
          <Column key={line.productId} gap={2}>
            <Row top>
              <Txt kind="strong" grow>
                {format.withPack(line)}
              </Txt>
              {line.discountPct > 0 && (
                <DiscountBadge percent={line.discountPct} />
              )}
            </Row>
            <Row spread wrap gap={2}>
              <Txt
                kind="caption"
                color="muted">{`${format.number(line.quantity)} × ${format.money(price, currency)}`}</Txt>
              <Txt kind="price">
                {format.money(lineTotal(price, line.quantity), currency)}
              </Txt>
            </Row>
          </Column>
        );
      })}
      <Divider />
      <RequestTotal request={request} />
      {isThirdCurrency && totalSupplier && (
        <Fact
          icon="cash-outline"
          text={`${t('requests.inSuppliersCurrency')}: ${format.money(totalSupplier, supplierCurrency)}`}
        />
      )}
      <Fact icon="lock-closed-outline" text={t('requests.frozen')} />
    </Card>
  );
}
