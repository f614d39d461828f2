import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tint, type Accent } from '@/constants/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props {
  /** Nothing shows without one, so a form can always render its `problem`. */
  message: string | undefined;
  accent?: Accent;
  action?: Action;
}

export function Notice({ message, accent = 'danger', action }: Props): ReactNode {
  if (!message) return null;
  const urgent = accent === 'danger' || accent === 'warning';
  return (
    <Stack
      row
      role={urgent ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint(accent) }]}
    >
      <Icon icon={urgent ? CircleAlert : Info} tone={accent} size={18} />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {action && <Button kind="link" {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.control, paddingHorizontal: 14 },
  message: { flex: 1, paddingVertical: space.gap },
});
