import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import type {Item} from '../../../../models/priceLists/item';
import {
  isSuspect,
  productOf,
  type Defaults,
  type Match,
} from '../../../../models/priceLists/preview';
import type {Remark} from '../../../../models/priceLists/remarks';
import {shortened} from '../../../../models/priceLists/table';
import type {Values} from '../../../../models/products/bulk';
import {PRICE_RANGE} from '../../../../models/products/product';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/layout';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {Change} from '../../catalog/components/Change';

const SHOWN_FIELDS = [
  'price',
  'stock',
  'name',
  'code',
  'pack',
  'category',
  'description',
] as const;

function RowCard({
  row,
  name,
  children,
}: PropsWithChildren<{row: number; name: string}>) {
  const {t} = useTranslation();
  return (
    <Card>
      <Column gap={4}>
        <Row top>
          <Txt kind="name" grow numberOfLines={3}>
            {name || '—'}
          </Txt>
          <Txt kind="caption" color="muted">
            {t('priceLists.preview.row', {row})}
          </Txt>
        </Row>
        {children}
      </Column>
    </Card>
  );
}

function useValueTexts() {
  const {t} = useTranslation();
  const format = useFormat();
  return (values: Values) => ({
    ...values,
    price: format.money(values.price, values.currency),
    stock: format.number(values.stock),
    pack: values.pack ? format.amount(values.pack) : '',
    category: t(`common.categories.${values.category}`),
    description: shortened(values.description, 80),
  });
}

function AddedRow({
  item,
  defaults,
  fits,
}: {
  item: Item;
  defaults: Defaults;
  fits: boolean;
}) {
  const {t} = useTranslation();
  const product = productOf(item, defaults);
  const {price, code, pack, stock, category} = useValueTexts()(product);
  const details = [
    code,
    pack,
    t('common.stock.available', {stock}),
    category,
    !product.publish && t('products.draft'),
  ];
  return (
    <RowCard {...item}>
      <Txt kind="price" color="primary">
        {price}
      </Txt>
      <Txt kind="caption" color="muted">
        {details.filter(Boolean).join(' · ')}
      </Txt>
      {!fits && (
        <Badge tone="warning" label={t('priceLists.preview.beyondPlan')} />
      )}
    </RowCard>
  );
}

function MatchedRow({match}: {match: Match}) {
  const {t} = useTranslation();
  const textsOf = useValueTexts();
  const from = textsOf(match.product);
  const to = textsOf({...match.product, ...match.to});
  const changed = SHOWN_FIELDS.filter(
    field => field in match.to || from[field] !== to[field],
  );
  return (
    <RowCard {...match.item}>
      {changed.map(field => (
        <Change
          key={field}
          label={t(
            `priceLists.fields.${field === 'pack' ? 'packSize' : field}`,
          )}
          from={from[field] || '—'}
          to={to[field] || '—'}
        />
      ))}
      {changed.length === 0 && (
        <Txt kind="caption" color="muted">
          {from.price}
        </Txt>
      )}
      {isSuspect(match) && (
        <Badge
          tone="warning"
          icon="warning"
          label={t('priceLists.preview.check')}
        />
      )}
    </RowCard>
  );
}

function RemarkRow({remark, isProblem}: {remark: Remark; isProblem: boolean}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <RowCard {...remark}>
      <Txt kind="caption" color={isProblem ? 'danger' : 'muted'}>
        {t(`priceLists.remarks.${remark.cause}`, {
          value: remark.value,
          min: format.number(PRICE_RANGE.min),
          max: format.number(PRICE_RANGE.max),
        })}
      </Txt>
    </RowCard>
  );
}

interface Props {
  entry: Item | Match | Remark;
  defaults: Defaults;
  fits: boolean;
  isProblem: boolean;
}

export function PreviewRow({entry, defaults, fits, isProblem}: Props) {
  if ('cause' in entry) {
    return <RemarkRow remark={entry} isProblem={isProblem} />;
  }
  return 'product' in entry ? (
    <MatchedRow match={entry} />
  ) : (
    <AddedRow item={entry} defaults={defaults} fits={fits} />
  );
}
