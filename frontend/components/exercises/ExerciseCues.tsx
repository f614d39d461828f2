import type { Exercise } from '@gym/domain/contracts/exercises';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export function ExerciseCues({ exercise: { setUp, cues } }: { exercise: Exercise }): ReactNode {
  return (
    <Card gap="md">
      <Stack gap="xs">
        <Text variant="eyebrow" tone="secondary">
          Set up
        </Text>
        <Text>{setUp}</Text>
      </Stack>
      <Stack gap="sm">
        <Text variant="eyebrow" tone="secondary">
          Form cues
        </Text>
        {cues.map((cue, index) => (
          <Stack key={cue} row align="flex-start">
            <Text variant="row" tone="primary" style={styles.number}>
              {index + 1}
            </Text>
            <Text>{cue}</Text>
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ number: { minWidth: 12, flexShrink: 0 } });
