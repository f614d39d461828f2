import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/constants/theme';
import { useConfirmation } from '@/stores/confirmations';
import { Button } from './Button';
import { Card } from './Card';
import { Stack } from './Stack';
import { Text } from './Text';

interface LayerProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

function Layer({ label, onDismiss, children }: LayerProps): ReactNode {
  // The keyboard would cover the answers.
  useEffect(() => Keyboard.dismiss(), []);
  // An answer may close or open a sheet, and iOS can lock up when two modals change together.
  if (Platform.OS === 'ios') {
    return (
      <View aria-modal onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}

export function ConfirmDialog(): ReactNode {
  const question = useConfirmation((state) => state.open);
  const { top, bottom } = useSafeAreaInsets();
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = question;
  return (
    <Layer label={title} onDismiss={() => answer(false)}>
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.centre}
        keyboardShouldPersistTaps="handled"
      >
        <Card gap="md" style={[styles.dialog, { marginTop: top, marginBottom: bottom }]}>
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
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: { width: '100%', maxWidth: 400 },
});
