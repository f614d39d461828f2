import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';

export type TileSize = Pick<ViewStyle, 'width' | 'height'>;

export function Tile({
  name,
  size,
  children,
}: {
  name?: string;
  size: TileSize;
  children: ReactNode;
}): ReactNode {
  return (
    <View role="group" aria-label={name} style={[styles.cell, size]}>
      <Stack grow align="center" justify="center" style={styles.tile}>
        {children}
        {!!name && (
          <View style={styles.nameLine}>
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
          </View>
        )}
      </Stack>
    </View>
  );
}

/** In place of a picture: the camera is off, or something is being waited for. */
export function NoPicture({ waitingFor }: { waitingFor?: string }): ReactNode {
  return (
    <Stack role="status" gap="sm" align="center" style={styles.note}>
      <View aria-hidden>
        {waitingFor ? <ActivityIndicator /> : <Icon icon={VideoOff} tone="secondary" size={24} />}
      </View>
      <Text variant="label" tone="secondary" centred>
        {waitingFor ?? 'Camera off'}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { padding: space.xs },
  tile: { backgroundColor: colors.card, borderRadius: radius.card, overflow: 'hidden' },
  note: { paddingHorizontal: space.md },
  nameLine: {
    position: 'absolute',
    left: space.gap,
    right: space.gap,
    bottom: space.gap,
    flexDirection: 'row',
  },
  name: {
    backgroundColor: colors.veil,
    borderRadius: radius.badge,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    overflow: 'hidden',
  },
});
