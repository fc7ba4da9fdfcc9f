import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {BarChart} from 'react-native-chart-kit/v2';
import type {Day} from '../../../../models/time';
import {useFormat} from '../../../context/localeContext';
import {useLook} from '../../../context/lookContext';

const TICKS = 4;
const SCALES = [
  {name: 'millions', size: 1e6},
  {name: 'thousands', size: 1e3},
] as const;
const AXIS_TYPE = {
  axisLabelSize: 11,
  fontFamily: Platform.OS === 'ios' ? 'System' : 'sans-serif',
};

interface Props {
  label: string;
  height: number;
  bars: {day: Day; size: number}[];
  nameOf(day: Day): string;
  chosen: number | null;
  onChoose(index: number): void;
}

export default function TrendChart({
  label,
  height,
  bars,
  nameOf,
  chosen,
  onChoose,
}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {colors} = useLook();
  const [width, setWidth] = useState(0);
  // With fewer than that on the axis, it would count halves of a request.
  const max = Math.max(TICKS, ...bars.map(({size}) => size));

  function tickText(tick: number) {
    const scale = SCALES.find(({size}) => tick >= size);
    return scale
      ? t(`dashboard.chart.${scale.name}`, {
          figure: format.number(tick / scale.size),
        })
      : format.number(tick);
  }

  return (
    <View
      testID="chart"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={{height}}>
      {width > 0 && (
        <BarChart
          accessibilityLabel={label}
          data={bars}
          xKey="day"
          yKey="size"
          width={width}
          height={height}
          barRadius={4}
          yDomain={{min: 0, max, nice: true}}
          yTickCount={TICKS}
          formatXLabel={day => nameOf(String(day))}
          formatYLabel={tickText}
          selectedBar={
            chosen === null ? undefined : {seriesKey: 'size', dataIndex: chosen}
          }
          selectionAnimation={false}
          interaction={{onSelect: ({dataIndex}) => onChoose(dataIndex)}}
          theme={{
            background: colors.card,
            plotBackground: colors.card,
            grid: colors.track,
            axis: colors.track,
            text: colors.text,
            mutedText: colors.muted,
            series: [colors.primary],
            typography: AXIS_TYPE,
          }}
        />
      )}
    </View>
  );
}
