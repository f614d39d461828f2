import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/constants/theme';
import { OfflineMark } from './OfflineMark';
import { Stack } from './Stack';

interface Props {
  /** Stays put above the content: a `TabHeader` or a `PageHeader`, and any filters. */
  header?: ReactNode;
  /** Edge to edge at the top of the scrolling content. */
  hero?: ReactNode;
  /** Stays put below the content and above the keyboard: the main button. */
  footer?: ReactNode;
  /** The content scrolls by itself, as a `List` does, and brings its own gutters. */
  fixed?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** A page: safe areas, the keyboard, scrolling and the "Offline" mark. */
export function Screen({ header, hero, footer, fixed, scrollRef, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View
        style={[
          styles.page,
          { paddingTop: insets.top, paddingBottom: aboveTabs ? 0 : insets.bottom },
        ]}
      >
        <OfflineMark />
        {!!header && (
          <Stack gap="sm" style={styles.header}>
            {header}
          </Stack>
        )}
        {fixed ? (
          children
        ) : (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerStyle={styles.scroll}
          >
            {hero}
            <Stack gap="lg" style={styles.content}>
              {children}
            </Stack>
          </ScrollView>
        )}
        {!!footer && (
          <Stack gap="sm" style={styles.footer}>
            {footer}
          </Stack>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: { paddingHorizontal: space.gutter, paddingTop: space.gap, paddingBottom: space.xs },
  scroll: { flexGrow: 1 },
  content: { flexGrow: 1, padding: space.gutter, paddingBottom: space.xl },
  footer: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
});
