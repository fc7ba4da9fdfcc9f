import {useState} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import type {PricePoint} from '../../../../models/priceHistory/priceHistory';
import type {Instant} from '../../../../models/time';
import {useLook} from '../../../context/lookContext';
import {tint} from '../../../theme/theme';

const HEIGHT = 96;
const INSET = 8;
/** Keeps the lowest price off the floor, where it would read as zero. */
const FLOOR = 24;

interface Props {
  label: string;
  points: PricePoint[];
  now: Instant;
}

/** A price holds until it changes, so the line is steps on a time axis. */
export function PriceSteps({label, points, now}: Props) {
  const {colors} = useLook();
  const [width, setWidth] = useState(0);
  const prices = points.map(({price}) => Number(price));
  const times = [...points.map(({since}) => since), now];
  const shareOf = (value: number, all: number[]) =>
    (value - Math.min(...all)) / (Math.max(...all) - Math.min(...all) || 1);
  const end = Math.max(0, width - INSET);
  const heights = prices.map(
    price => INSET + (1 - shareOf(price, prices)) * (HEIGHT - INSET - FLOOR),
  );
  const steps = points.map(
    ({since}, index) => `H${shareOf(since, times) * end}V${heights[index]}`,
  );
  const line = `M0 ${heights[0]}${steps.join('')}H${end}`;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={HEIGHT}>
        <Path d={`${line}V${HEIGHT}H0z`} fill={tint(colors.primary)} />
        <Path
          d={line}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle
          cx={end}
          cy={heights[heights.length - 1]}
          r={5}
          fill={colors.primary}
        />
      </Svg>
    </View>
  );
}
