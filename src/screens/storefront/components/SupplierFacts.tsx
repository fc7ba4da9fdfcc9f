import {useTranslation} from 'react-i18next';
import {distanceKm, type Point} from '../../../../models/geo/point';
import {formatPhone} from '../../../../models/suppliers/business';
import type {Supplier} from '../../../../models/suppliers/supplier';
import {PlanBadge} from '../../../components/Badge';
import {Fact} from '../../../components/Fact';
import {IconTile} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import {CATEGORY_ICONS} from '../../../components/ProductPhoto';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';

interface Props {
  supplier: Supplier;
  /** Where a buyer is. Without it, this is the owner's view, with any plan. */
  origin?: Point;
}

export function SupplierFacts({supplier, origin}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const category = t(`common.categories.${supplier.category}`);
  const away =
    origin &&
    t('suppliers.away', {
      distance: format.distance(distanceKm(origin, supplier)),
    });
  return (
    <>
      <Row gap={12}>
        <IconTile name={CATEGORY_ICONS[supplier.category]} size={48} />
        <Column gap={2} grow>
          <Txt kind="heading">{supplier.name}</Txt>
          <Txt kind="caption" color="muted">
            {away ? `${category} · ${away}` : category}
          </Txt>
          {(!origin || supplier.plan === 'diamond') && (
            <PlanBadge plan={supplier.plan} />
          )}
        </Column>
      </Row>
      <Fact icon="location-outline" text={supplier.address} />
      <Fact icon="time-outline" text={supplier.hours} />
      <Fact icon="call-outline" text={formatPhone(supplier.phone)} />
    </>
  );
}
