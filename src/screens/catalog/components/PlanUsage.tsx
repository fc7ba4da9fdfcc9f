import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {PRODUCT_LIMIT} from '../../../../models/plans/plan';
import {PlanBadge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Column, Row} from '../../../components/layout';
import {ProgressBar} from '../../../components/ProgressBar';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useOwnBusiness} from '../../../hooks/useSuppliers';

const NEARLY_FULL = 0.8;

/** How much of the plan's room the catalog takes. Nothing where it has no limit. */
export function PlanUsage({count}: {count: number | undefined}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const plan = useOwnBusiness().data?.plan;
  const limit = plan && PRODUCT_LIMIT[plan];
  if (!plan || !limit || !count) {
    return null;
  }
  const tight = count / limit >= NEARLY_FULL;
  const usage = t('priceLists.catalog.usage', {
    used: format.number(count),
    limit: format.number(limit),
  });
  return (
    <Row gap={12} style={styles.usage}>
      <Column grow gap={6}>
        <Row>
          <PlanBadge plan={plan} />
          <Txt kind="caption" color="muted" grow>
            {usage}
          </Txt>
        </Row>
        <ProgressBar
          label={usage}
          share={count / limit}
          tone={tight ? 'warning' : 'primary'}
        />
      </Column>
      {tight && (
        <Button
          small
          look="tinted"
          label={t('priceLists.catalog.upgrade')}
          onPress={() => navigate('Plans')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({usage: {paddingBottom: 16}});
