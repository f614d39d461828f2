import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import House from 'lucide-react-native/icons/house';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumeBar } from '@/components/session/ResumeBar';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, size, space } from '@/constants/theme';

const TABS = [
  { name: 'index', label: 'Home', icon: House },
  { name: 'programs', label: 'Programs', icon: Dumbbell },
  { name: 'week', label: 'My week', icon: CalendarDays },
  { name: 'classes', label: 'Classes', icon: Users },
  { name: 'member', label: 'Member', icon: User },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const openName = state.routes[state.index]?.name;
  return (
    <>
      <ResumeBar />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {TABS.map(({ name, label, icon }) => {
          const tone = name === openName ? 'primary' : 'secondary';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={name === openName}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon icon={icon} tone={tone} size={24} />
              <Text variant="label" tone={tone} maxFontSizeMultiplier={1.15} style={styles.label}>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  tab: {
    flex: 1,
    minHeight: size.control + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.xs,
  },
  label: { fontSize: 11 },
});
