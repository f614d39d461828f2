import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '@/constants/theme';
import { dismissToast, useToast } from '@/stores/toasts';
import { Button, IconButton } from './Button';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

const LOOKS = {
  success: { icon: CircleCheck, tone: 'success' },
  info: { icon: Bell, tone: 'primary' },
  error: { icon: CircleAlert, tone: 'danger' },
} as const;

export function ToastBanner(): ReactNode {
  const current = useToast((state) => state.current);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!current) return;
    AccessibilityInfo.announceForAccessibility(current.message);
    const timer = setTimeout(
      dismissToast,
      current.action || current.kind === 'error' ? 8000 : 3000,
    );
    return () => clearTimeout(timer);
  }, [current]);

  if (!current) return null;
  const { message, kind = 'success', action } = current;
  return (
    <View style={[styles.lane, { top: top + space.sm }]}>
      <Stack row gap="sm" role="alert" style={styles.toast}>
        <Icon {...LOOKS[kind]} />
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            kind="link"
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
        <IconButton
          icon={X}
          label="Dismiss"
          tone="secondary"
          ground="clear"
          onPress={dismissToast}
        />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: space.gap,
    right: space.gap,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: size.column,
    padding: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  message: { flex: 1, paddingVertical: space.sm },
});
