import {useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import {PERIODS, type Period} from '../../../models/priceLists/schemas';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {IconTile, type IconName} from '../../components/Icon';
import {Column, Row} from '../../components/layout';
import {Screen, Scroll} from '../../components/Screen';
import {SendButton} from '../../components/SendButton';
import {Txt} from '../../components/Txt';
import {useExport} from './useExport';

interface CardProps extends PropsWithChildren {
  kind: 'catalog' | 'requests' | 'template';
  icon: IconName;
}

function ExportCard({kind, icon, children}: CardProps) {
  const {t} = useTranslation();
  return (
    <Card>
      <Column>
        <Row gap={12} top>
          <IconTile name={icon} />
          <Column grow gap={2}>
            <Txt kind="heading" role="heading">
              {t(`priceLists.export.${kind}.title`)}
            </Txt>
            <Txt kind="caption" color="muted">
              {t(`priceLists.export.${kind}.body`)}
            </Txt>
          </Column>
        </Row>
        {children}
      </Column>
    </Card>
  );
}

export function ExportScreen() {
  const {t} = useTranslation();
  const [period, setPeriod] = useState<Period>('thisMonth');
  const catalog = useExport('catalog');
  const requests = useExport(period);
  const template = useExport('template');
  return (
    <Screen title={t('priceLists.export.title')}>
      <Scroll>
        <ExportCard kind="catalog" icon="cube-outline">
          <SendButton {...catalog} />
        </ExportCard>
        <ExportCard kind="requests" icon="receipt-outline">
          <Row wrap gap={6}>
            {PERIODS.map(each => (
              <Chip
                key={each}
                role="radio"
                label={t(`priceLists.export.periods.${each}`)}
                chosen={each === period}
                onPress={() => setPeriod(each)}
              />
            ))}
          </Row>
          <SendButton {...requests} />
        </ExportCard>
        <ExportCard kind="template" icon="grid-outline">
          <SendButton look="tinted" {...template} />
        </ExportCard>
      </Scroll>
    </Screen>
  );
}
