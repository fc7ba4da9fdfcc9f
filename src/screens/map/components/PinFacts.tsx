import {useTranslation} from 'react-i18next';
import type {NearbyPin} from '../../../../models/map/tiles';
import {PlanBadge} from '../../../components/Badge';
import {IconTile} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import {CATEGORY_ICONS} from '../../../components/ProductPhoto';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';

/** What a pin tells without a read of its supplier. */
export function PinFacts({pin}: {pin: NearbyPin}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Row gap={12}>
      <IconTile name={CATEGORY_ICONS[pin.category]} />
      <Column gap={2} grow>
        <Txt kind="strong">{pin.name}</Txt>
        <Row wrap gap={6}>
          {pin.diamond && <PlanBadge plan="diamond" />}
          <Txt kind="caption" color="muted">
            {t(`common.categories.${pin.category}`)}
          </Txt>
        </Row>
      </Column>
      <Txt kind="name" color="primary">
        {format.distance(pin.km)}
      </Txt>
    </Row>
  );
}
