import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BackButton } from '@/components/ui/Headers';
import { Picture } from '@/components/ui/Picture';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';

/** About where the page's own title passes under the bar. */
const BAR_FILLS_AT = 170;

interface Props {
  coverUrl: string | null;
  title: string;
  action: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A cover with a sheet over its foot. Back stays in reach, on a bar that fills in as it scrolls. */
export function CoverPage({ coverUrl, title, action, footer, children }: Props): ReactNode {
  const [scrolled, setScrolled] = useState(false);
  return (
    <Screen fixed footer={footer}>
      <View style={styles.page}>
        <Stack row style={[styles.bar, scrolled && styles.filled]}>
          <BackButton fallback="/programs" onArtwork={!scrolled} />
          <Text variant="row" centred numberOfLines={1} aria-hidden style={styles.page}>
            {scrolled && title}
          </Text>
          {action}
        </Stack>
        <ScrollView
          tabIndex={0}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > BAR_FILLS_AT)}
        >
          {coverUrl ? (
            <Picture url={coverUrl} style={styles.cover} />
          ) : (
            <LinearGradient colors={[colors.raised, colors.card]} style={styles.noCover} />
          )}
          <Stack gap="lg" style={styles.sheet}>
            {children}
          </Stack>
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  bar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
    borderBottomWidth: 1,
    borderColor: colors.clear,
  },
  filled: { backgroundColor: colors.page, borderColor: colors.hairline },
  cover: { width: '100%', aspectRatio: 8 / 5, backgroundColor: colors.card },
  noCover: { height: 140 },
  sheet: {
    marginTop: -space.xl,
    padding: space.gutter,
    paddingTop: space.lg,
    paddingBottom: space.xl,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.page,
  },
});
