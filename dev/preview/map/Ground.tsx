import {useId} from 'react';
import type {Circle, Point} from '../../../models/geo/point';
import type {Size, Viewport} from '../../../models/map/viewport';
import {useAccount} from '../../../src/context/accountContext';
import {useLook} from '../../../src/context/lookContext';
import {usePlaceIndex} from '../../../src/hooks/usePlaceIndex';
import {project, scaleKmOf} from './projection';

const TOWN_RADIUS_KM = 2.4;
const LETTER_WIDTH = 6;
const LINE_HEIGHT = 18;
const MARKER_SIZE = 44;

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const overlap = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
  Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/** Clear of the sides, of the zoom buttons above and of the legend below. */
const isInside = ({x, y, width}: Box, map: Size) =>
  Math.abs(x - map.width / 2) < (map.width - width) / 2 &&
  y > 64 &&
  y < map.height - 40;

/** Each name goes on its place, or just below or above it, wherever there is room. */
function fitNames(
  towns: {name: string; x: number; y: number}[],
  taken: Box[],
  map: Size,
) {
  const names: (Box & {name: string})[] = [];
  for (const {name, x, y} of towns) {
    const width = (name.length + 2) * LETTER_WIDTH;
    const free = [0, 1, -1, 2, -2]
      .map(lines => ({
        name,
        x,
        y: y + lines * LINE_HEIGHT,
        width,
        height: LINE_HEIGHT,
      }))
      .find(
        box =>
          isInside(box, map) &&
          ![...taken, ...names].some(other => overlap(box, other)),
      );
    if (free) {
      names.push({...free, height: 3 * LINE_HEIGHT});
    }
  }
  return names;
}

interface Props {
  view: Viewport;
  /** A corner of the grid, whose squares are as wide as the scale. */
  gridFrom: Point;
  ring?: Circle;
  /** Where markers stand, which names keep clear of. */
  covered: Point[];
}

/** All that can be drawn with no tiles: the bundled places, a grid and the radius. */
export function Ground({view, gridFrom, ring, covered}: Props) {
  const {colors, dark} = useLook();
  const gridId = useId();
  const places = usePlaceIndex(useAccount().country)?.all ?? [];
  const {width, height, kmPerPoint} = view;
  const townRadius = TOWN_RADIUS_KM / kmPerPoint;
  const whole = {x: width / 2, y: height / 2, width, height};
  const towns = places
    .map(({place, name, region}) => ({
      ...project(view, place),
      name: place.name,
      isCapital: name === region,
    }))
    .filter(town =>
      overlap(whole, {...town, width: 2 * townRadius, height: 2 * townRadius}),
    )
    .sort((a, b) => Number(b.isCapital) - Number(a.isCapital));
  const names = fitNames(
    towns,
    covered.map(point => ({
      ...project(view, point),
      width: MARKER_SIZE,
      height: MARKER_SIZE,
    })),
    view,
  );
  const square = scaleKmOf(view) / kmPerPoint;
  const ringAt = ring && project(view, ring.center);

  return (
    <svg aria-hidden width={width} height={height}>
      <pattern
        id={gridId}
        patternUnits="userSpaceOnUse"
        width={square}
        height={square}
        {...project(view, gridFrom)}>
        <path
          d={`M${square} 0H0V${square}`}
          fill="none"
          stroke={colors.inputBorder}
          strokeOpacity={0.45}
        />
      </pattern>
      <rect
        width={width}
        height={height}
        fill={dark ? colors.background : colors.track}
      />
      {towns.map(({x, y}, index) => (
        <circle
          key={index}
          cx={x}
          cy={y}
          r={Math.max(2, townRadius)}
          fill={dark ? colors.card : colors.background}
        />
      ))}
      <rect width={width} height={height} fill={`url(#${gridId})`} />
      {ringAt && (
        <circle
          cx={ringAt.x}
          cy={ringAt.y}
          r={ring.radiusKm / kmPerPoint}
          fill={colors.primary}
          fillOpacity={0.07}
          stroke={colors.primary}
          strokeWidth={2}
        />
      )}
      {names.map(({name, x, y}, index) => (
        <text key={index} x={x} y={y} fill={colors.muted}>
          {name}
        </text>
      ))}
    </svg>
  );
}
