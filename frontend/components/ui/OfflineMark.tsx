import { useIsFocused } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { space, tint } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

export function OfflineMark(): ReactNode {
  const online = useOnline();
  // Screens behind this one stay mounted, and each would announce it.
  const inFront = useIsFocused();
  if (online || !inFront) return null;
  return (
    <Stack
      row
      gap="sm"
      justify="center"
      role="status"
      style={{ backgroundColor: tint('warning'), padding: space.xs }}
    >
      <Icon icon={WifiOff} tone="warning" size={14} />
      <Text variant="label" tone="warning">
        Offline
      </Text>
    </Stack>
  );
}
