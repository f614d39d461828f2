import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';

export type TileSize = Pick<ViewStyle, 'width' | 'height'>;

/** A tile does not grow with its words. */
const LARGEST_TEXT = 1.2;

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
      <Stack grow align="center" justify="center" style={[styles.tile, !!name && styles.named]}>
        {children}
        {!!name && (
          <View style={styles.nameLine}>
            <Text
              variant="label"
              numberOfLines={1}
              maxFontSizeMultiplier={LARGEST_TEXT}
              style={styles.name}
            >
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
    <Stack role="status" row wrap gap="sm" justify="center" style={styles.note}>
      <View aria-hidden>
        {waitingFor ? (
          <ActivityIndicator size={18} />
        ) : (
          <Icon icon={VideoOff} tone="secondary" size={18} />
        )}
      </View>
      <Text variant="label" tone="secondary" centred maxFontSizeMultiplier={LARGEST_TEXT}>
        {waitingFor ?? 'Camera off'}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { padding: space.xs },
  tile: { backgroundColor: colors.card, borderRadius: radius.card, overflow: 'hidden' },
  // Keeps a note clear of the name. A picture fills the tile all the same.
  named: { paddingBottom: space.xl },
  note: { paddingHorizontal: space.sm },
  nameLine: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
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
