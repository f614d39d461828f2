import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tint, type Accent } from '@/constants/theme';
import { useRoomFor } from '@/hooks/useRoomFor';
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
  const beside = useRoomFor(350);
  if (!message) return null;
  const urgent = accent === 'danger' || accent === 'warning';
  return (
    <Stack
      row
      role={urgent ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint(accent) }]}
    >
      <Icon icon={urgent ? CircleAlert : Info} tone={accent} size={18} />
      <Stack grow row={beside} gap={beside ? 'gap' : 0}>
        <Text variant="caption" style={[styles.message, beside && { flex: 1 }]}>
          {message}
        </Text>
        {action && <Button kind="link" {...action} style={!beside && styles.below} />}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.control, paddingHorizontal: 14 },
  message: { paddingVertical: space.gap },
  below: { alignSelf: 'flex-start', paddingHorizontal: 0, marginTop: -space.gap },
});
