import type { ReactNode } from 'react';
import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { colors, type Accent } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/useReducedMotion';

interface Props {
  label: string;
  /** 0 to 100. */
  percent: number;
  accent?: Accent;
}

export function ProgressBar({ label, percent, accent = 'primary' }: Props): ReactNode {
  const still = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
    >
      <Bar
        progress={percent / 100}
        animated={!still}
        width={null}
        height={8}
        borderRadius={4}
        borderWidth={0}
        color={colors[accent]}
        unfilledColor={colors.pressed}
      />
    </View>
  );
}
