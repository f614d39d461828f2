import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radius, size, tint } from '@/constants/theme';

function initialsOf(name: string): string {
  const words = name.split(/\s+/).slice(0, 2);
  return words.map(([letter = '']) => letter.toUpperCase()).join('');
}

export function Avatar({ name, large }: { name: string; large?: boolean }): ReactNode {
  const side = large ? size.control : size.target;
  return (
    <View aria-hidden style={[styles.circle, { width: side, height: side }]}>
      <Text variant={large ? 'section' : 'row'} tone="primary" maxFontSizeMultiplier={1.2}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tint('primary'),
  },
});
