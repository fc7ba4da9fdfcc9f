import {lazy, Suspense, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Dashboard} from '../../../../models/statistics/dashboard';
import type {Day} from '../../../../models/time';
import {Chip, ChipStrip} from '../../../components/Chip';
import {Fact} from '../../../components/Fact';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/layout';
import {Bone} from '../../../components/Skeleton';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {useMeasures} from '../useMeasures';
import {EdgeToEdge} from './EdgeToEdge';
import {ReportCard} from './ReportCard';

const TrendChart = lazy(() => import('./TrendChart'));

const CHART_HEIGHT = 200;
const DAY_AND_MONTH = {day: 'numeric', month: 'short'} as const;
const AXIS_DATES = {
  week: {weekday: 'short'},
  month: DAY_AND_MONTH,
  quarter: DAY_AND_MONTH,
  year: {month: 'short'},
} as const;
const WHOLE_DAY = {weekday: 'long', ...DAY_AND_MONTH} as const;
const WHOLE_MONTH = {month: 'long', year: 'numeric'} as const;

function useDayNames(options: Intl.DateTimeFormatOptions) {
  const {language} = useFormat();
  return useMemo(() => {
    const names = new Intl.DateTimeFormat(language, {
      ...options,
      timeZone: 'UTC',
    });
    return (day: Day) => names.format(Date.parse(day));
  }, [language, options]);
}

export function TrendCard({dashboard}: {dashboard: Dashboard}) {
  const {t} = useTranslation();
  const {period, points} = dashboard;
  const step = period === 'year' ? 'month' : 'day';
  const shortName = useDayNames(AXIS_DATES[period]);
  const wholeName = useDayNames(step === 'month' ? WHOLE_MONTH : WHOLE_DAY);
  const measures = useMeasures(dashboard);
  const [chosenLabel, setChosenLabel] = useState<string>();
  const [chosenDay, setChosenDay] = useState<Day>();
  const measure =
    measures.find(({label}) => label === chosenLabel) ?? measures[0];
  const point =
    points.find(({day}) => day === chosenDay) ?? points[points.length - 1];
  const title = t(`dashboard.chart.${step}.title`);
  if (!measure || !point) {
    return (
      <ReportCard title={title}>
        <Fact icon="bar-chart-outline" text={t('dashboard.chart.empty')} />
      </ReportCard>
    );
  }

  const index = points.indexOf(point);
  const choose = (place: number) => setChosenDay(points[place]?.day);
  const stepButton = (way: 'back' | 'forward', place: number) => (
    <IconButton
      icon={`chevron-${way}`}
      color="primary"
      label={t(`dashboard.chart.${step}.${way}`)}
      disabled={!points[place]}
      onPress={() => choose(place)}
    />
  );
  return (
    <ReportCard title={title}>
      <EdgeToEdge>
        <ChipStrip>
          {measures.map(({label}) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              chosen={label === measure.label}
              onPress={() => setChosenLabel(label)}
            />
          ))}
        </ChipStrip>
        <Suspense fallback={<Bone height={CHART_HEIGHT} />}>
          <TrendChart
            key={period}
            label={`${title}: ${measure.label}`}
            height={CHART_HEIGHT}
            bars={points.map(each => ({
              day: each.day,
              size: measure.sizeOf(each),
            }))}
            nameOf={shortName}
            chosen={point.day === chosenDay ? index : null}
            onChoose={choose}
          />
        </Suspense>
      </EdgeToEdge>
      <Row>
        {stepButton('back', index - 1)}
        <Column grow gap={0} accessible aria-live="polite">
          <Txt kind="caption" color="muted" align="center">
            {wholeName(point.day)}
          </Txt>
          <Txt kind="price" align="center">
            {measure.textOf(point)}
          </Txt>
        </Column>
        {stepButton('forward', index + 1)}
      </Row>
    </ReportCard>
  );
}
