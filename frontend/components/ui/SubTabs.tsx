import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import type { Choice } from './Chip';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  tabs: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SubTabs<Value>({ tabs, value, onChange }: Props<Value>): ReactNode {
  return (
    <Stack row gap={0} align="stretch" role="tablist">
      {tabs.map((tab) => {
        const open = tab.value === value;
        return (
          <Tappable
            key={tab.label}
            role="tab"
            aria-selected={open}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, open && styles.open]}
          >
            <Text
              variant="row"
              centred
              maxFontSizeMultiplier={1.2}
              tone={open ? 'primary' : 'secondary'}
              style={styles.label}
            >
              {tab.label}
            </Text>
          </Tappable>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, justifyContent: 'center', borderBottomWidth: 2, borderColor: colors.hairline },
  open: { borderColor: colors.primary },
  label: { fontSize: 15 },
});
