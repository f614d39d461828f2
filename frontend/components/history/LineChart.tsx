import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';
import { colors, fonts, tint } from '@/constants/theme';
import { axisTicks, share } from '@/utils/chartScale';
import { formatDate } from '@/utils/dates';

export interface Point {
  at: string;
  value: number;
}

interface Props {
  /** Oldest first, and at least one. */
  points: Point[];
  tickText: (value: number) => string;
  /** What the chart shows, in words. */
  description: string;
}

const HEIGHT = 190;
const [TOP, BOTTOM, LEFT, RIGHT_MARGIN] = [10, HEIGHT - 28, 44, 8];
/** With more than this, the dots would run together. */
const MOST_DOTS = 30;
const AXIS_TEXT = { fill: colors.secondary, fontFamily: fonts.medium, fontSize: 12 };

function Plot({
  points,
  tickText,
  width,
}: Omit<Props, 'description'> & { width: number }): ReactNode {
  const right = width - RIGHT_MARGIN;
  const ticks = axisTicks(points.map(({ value }) => value));
  const times = points.map(({ at }) => Date.parse(at));
  const [earliest, latest] = [Math.min(...times), Math.max(...times)];
  const xOf = (time: number): number => LEFT + share(time, earliest, latest) * (right - LEFT);
  const yOf = (value: number): number =>
    BOTTOM - share(value, Math.min(...ticks), Math.max(...ticks)) * (BOTTOM - TOP);
  const dots = points.map(({ at, value }) => ({ cx: xOf(Date.parse(at)), cy: yOf(value) }));
  const line = dots.map(({ cx, cy }) => `${cx},${cy}`).join(' ');
  const sameYear = new Date(earliest).getFullYear() === new Date(latest).getFullYear();
  const dateAt = (time: number, textAnchor: 'start' | 'middle' | 'end'): ReactNode => (
    <SvgText {...AXIS_TEXT} x={xOf(time)} y={HEIGHT - 4} textAnchor={textAnchor}>
      {formatDate(new Date(time).toISOString(), sameYear ? 'dayMonth' : 'date')}
    </SvgText>
  );
  return (
    <Svg width={width} height={HEIGHT}>
      {ticks.map((tick) => (
        <G key={tick}>
          <Line x1={LEFT} x2={right} y1={yOf(tick)} y2={yOf(tick)} stroke={colors.pressed} />
          <SvgText {...AXIS_TEXT} x={0} y={yOf(tick) + 4}>
            {tickText(tick)}
          </SvgText>
        </G>
      ))}
      <Polygon
        points={`${xOf(earliest)},${BOTTOM} ${line} ${xOf(latest)},${BOTTOM}`}
        fill={tint('primary')}
      />
      <Polyline
        points={line}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {dots.length <= MOST_DOTS &&
        dots.map((dot, index) => (
          <Circle
            key={index}
            {...dot}
            r={3}
            fill={colors.card}
            stroke={colors.primary}
            strokeWidth={2}
          />
        ))}
      <Circle {...dots.at(-1)} r={5} fill={colors.primary} />
      {earliest < latest && dateAt(earliest, 'start')}
      {dateAt(latest, earliest < latest ? 'end' : 'middle')}
    </Svg>
  );
}

/** Values over time, spaced by their dates. */
export function LineChart({ description, ...plot }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      role="img"
      accessible
      aria-label={description}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <Plot {...plot} width={width} />}
    </View>
  );
}
