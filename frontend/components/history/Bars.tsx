import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { Stack } from '@/components/ui/Stack';
import { colors } from '@/constants/theme';

export interface Bar {
  key: string;
  value: number;
  /** Shows a stub even when the value is 0, as for a session that was not timed. */
  marked?: boolean;
  current?: boolean;
  above?: ReactNode;
  below?: ReactNode;
}

interface Props {
  bars: Bar[];
  /** Everything that the chart shows, in words. */
  description: string;
}

const HEIGHT = 96;
const WIDTH = 14;
const TRACK = { width: WIDTH, rx: WIDTH / 2 };

/** Rounded bars in sunken tracks, scaled to the tallest. */
export function Bars({ bars, description }: Props): ReactNode {
  const tallest = Math.max(1, ...bars.map(({ value }) => value));
  return (
    <Stack row gap={0} align="flex-end" role="img" accessible aria-label={description}>
      {bars.map(({ key, value, marked, current, above, below }) => {
        const height = Math.max(WIDTH, (value / tallest) * HEIGHT);
        return (
          <Stack key={key} grow gap="xs" align="center">
            {above}
            <Svg width={WIDTH} height={HEIGHT}>
              <Rect {...TRACK} height={HEIGHT} fill={colors.page} />
              {(value > 0 || marked) && (
                <Rect
                  {...TRACK}
                  y={HEIGHT - height}
                  height={height}
                  fill={colors.primary}
                  fillOpacity={current ? 1 : 0.6}
                />
              )}
            </Svg>
            {below}
          </Stack>
        );
      })}
    </Stack>
  );
}
