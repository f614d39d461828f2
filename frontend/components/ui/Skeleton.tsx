import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { colors, radius, space } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/useReducedMotion';

const SLOW_AFTER_MS = 1500;

export interface SkeletonProps {
  rows?: number;
  height?: number;
}

/** Pulsing stand-ins for what is loading. A slow call adds a spinner. */
export function Skeleton({ rows = 3, height = 74 }: SkeletonProps): ReactNode {
  const [opacity] = useState(() => new Animated.Value(1));
  const [slow, setSlow] = useState(false);
  const still = useReducedMotion();

  useEffect(() => {
    const fade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
    if (!still) pulse.start();
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => {
      pulse.stop();
      clearTimeout(timer);
    };
  }, [opacity, still]);

  return (
    <View role="progressbar" aria-label="Loading" accessible>
      <Animated.View style={{ opacity, gap: space.gap }}>
        {Array.from({ length: rows }, (_, row) => (
          <View
            key={row}
            style={{ height, borderRadius: radius.row, backgroundColor: colors.card }}
          />
        ))}
      </Animated.View>
      {slow && (
        <View
          aria-hidden
          style={{ position: 'absolute', alignSelf: 'center', height, justifyContent: 'center' }}
        >
          <ActivityIndicator />
        </View>
      )}
    </View>
  );
}
