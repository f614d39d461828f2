import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/constants/theme';

interface Props extends ViewProps {
  /** Side by side and centred across, instead of one under another. */
  row?: boolean;
  gap?: keyof typeof space | 0;
  wrap?: boolean;
  /** Takes the room left in its parent. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Stack({
  row,
  gap = 'gap',
  wrap,
  grow,
  align,
  justify,
  style,
  ...props
}: Props): ReactNode {
  const layout: ViewStyle = {
    flexDirection: row ? 'row' : 'column',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align ?? (row ? 'center' : 'stretch'),
    justifyContent: justify,
    gap: gap ? space[gap] : undefined,
  };
  return <View {...props} style={[layout, grow && { flex: 1 }, style]} />;
}
