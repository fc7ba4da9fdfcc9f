import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  isLocked,
  PERIODS,
  type Period,
} from '../../../../models/statistics/periods';
import type {Supplier} from '../../../../models/suppliers/supplier';
import {Chip, ChipStrip} from '../../../components/Chip';
import {Column} from '../../../components/layout';
import {Loaded} from '../../../components/Loaded';
import {
  Section,
  SettingsGroup,
  SettingsRow,
} from '../../../components/Settings';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {GUTTER} from '../../../theme/theme';
import {Locked} from '../../plans/components/Locked';
import {FiguresSkeleton} from '../skeleton';
import {useDashboard} from '../useDashboard';
import {EdgeToEdge} from './EdgeToEdge';
import {KeyFigures} from './KeyFigures';
import {Rankings} from './Rankings';
import {TrendCard} from './TrendCard';

function Report({supplier, period}: {supplier: Supplier; period: Period}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return (
    <EdgeToEdge>
      <Loaded
        from={useDashboard(supplier, period)}
        skeleton={<FiguresSkeleton />}>
        {dashboard => (
          <Column style={styles.report}>
            <KeyFigures dashboard={dashboard} />
            <TrendCard dashboard={dashboard} />
            <Rankings dashboard={dashboard} />
            {!dashboard.paid && (
              <SettingsGroup>
                <SettingsRow
                  icon="lock-closed-outline"
                  label={t('dashboard.locked.figures')}
                  hint={t('dashboard.locked.body')}
                  onPress={() => navigate('Plans')}
                />
              </SettingsGroup>
            )}
          </Column>
        )}
      </Loaded>
    </EdgeToEdge>
  );
}

export function Performance({supplier}: {supplier: Supplier}) {
  const {t} = useTranslation();
  const [period, setPeriod] = useState<Period>('week');
  return (
    <Section title={t('dashboard.performance')}>
      <EdgeToEdge>
        <ChipStrip>
          {PERIODS.map(each => (
            <Chip
              key={each}
              role="radio"
              label={t(`dashboard.periods.${each}`)}
              icon={isLocked(each, supplier.plan) ? 'lock-closed' : undefined}
              chosen={each === period}
              onPress={() => setPeriod(each)}
            />
          ))}
        </ChipStrip>
      </EdgeToEdge>
      {isLocked(period, supplier.plan) ? (
        <Locked
          title={t('dashboard.locked.period')}
          body={t('dashboard.locked.body')}
        />
      ) : (
        <Report supplier={supplier} period={period} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({report: {paddingHorizontal: GUTTER}});
