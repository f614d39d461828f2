import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { colors, radius } from '@/constants/theme';

/** The still at the start of a row. A creator's own exercise has none. */
export function ExerciseThumbnail({ stillUrl }: { stillUrl?: string }): ReactNode {
  return (
    <View style={styles.frame}>
      {stillUrl ? (
        <Picture url={stillUrl} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon={Dumbbell} tone="secondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 68,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.page,
  },
});
