import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { surfaces } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

const ACTIONS = [
  { label: 'Home training', href: '/home-training', icon: House, accent: 'success' },
  { label: 'Live home', href: '/live', icon: Video, accent: 'primary' },
  { label: 'History', href: '/history', icon: History, accent: 'purple' },
] as const;

export function QuickActions(): ReactNode {
  return (
    <Stack row align="stretch">
      {ACTIONS.map(({ label, href, icon, accent }) => (
        <Tappable
          key={href}
          onPress={() => router.push(href)}
          style={[surfaces.row, styles.action]}
        >
          <IconTile icon={icon} accent={accent} />
          <Text variant="label" centred maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </Tappable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', gap: space.sm, paddingHorizontal: space.xs },
});
