import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { colors, space } from '@/constants/theme';
import { useConfirmation } from '@/stores/confirmations';
import { Button } from './Button';
import { Card } from './Card';
import { Stack } from './Stack';
import { Text } from './Text';

export function ConfirmDialog(): ReactNode {
  const question = useConfirmation((state) => state.open);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = question;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Card gap="md" style={styles.dialog}>
          <Text variant="section" role="heading">
            {title}
          </Text>
          <Text tone="soft">{message}</Text>
          <Stack gap="sm">
            <Button
              label={confirmLabel}
              kind={destructive ? 'danger' : 'primary'}
              onPress={() => answer(true)}
            />
            <Button label={cancelLabel} kind="secondary" onPress={() => answer(false)} />
          </Stack>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: { width: '100%', maxWidth: 400 },
});
