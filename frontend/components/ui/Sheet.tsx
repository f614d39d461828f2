import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '@/constants/theme';
import { IconButton } from './Button';
import { Overlays } from './Overlays';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. Show one at a time: iOS refuses a second beside it. */
export function Sheet({ title, onClose, footer, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, { minHeight: insets.top + space.xl }]}
        />
        <Stack gap={0} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Stack row justify="space-between" style={styles.bar}>
            <Text variant="section" role="heading">
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Stack>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {!!footer && (
            <Stack gap="sm" style={styles.bar}>
              {footer}
            </Stack>
          )}
        </Stack>
      </KeyboardAvoidingView>
      <Overlays />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
  },
  bar: { paddingHorizontal: space.gutter, paddingVertical: space.gap },
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
});
