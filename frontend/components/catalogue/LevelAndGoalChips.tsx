import type { ProgramFilters } from '@gym/domain/contracts/catalogue';
import { Goal, Level } from '@gym/domain/contracts/programs';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { GOAL_LABELS, LEVEL_LABELS } from '@/constants/labels';
import { size, space } from '@/constants/theme';
import { changeFilters, type Shelf } from '@/stores/catalogueFilters';

interface ThirdsProps<Value extends string> {
  values: readonly Value[];
  labels: Record<Value, string>;
  chosen: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** Three chips across the screen. With large text they outgrow it, and scroll. */
function Thirds<Value extends string>(props: ThirdsProps<Value>): ReactNode {
  const { values, labels, chosen, onChange } = props;
  const width = Math.min(useWindowDimensions().width, size.column);
  const minWidth = (width - 2 * space.gutter - 2 * space.sm) / 3;
  return (
    <ChipStrip>
      {values.map((value) => (
        <View key={value} style={{ minWidth }}>
          <Chip
            label={labels[value]}
            selected={value === chosen}
            onPress={() => onChange(value === chosen ? undefined : value)}
          />
        </View>
      ))}
    </ChipStrip>
  );
}

export function LevelAndGoalChips({
  shelf,
  filters,
}: {
  shelf: Shelf;
  filters: ProgramFilters;
}): ReactNode {
  return (
    <View>
      <Thirds
        values={Level.options}
        labels={LEVEL_LABELS}
        chosen={filters.level}
        onChange={(level) => changeFilters(shelf, { level })}
      />
      <Thirds
        values={Goal.options}
        labels={GOAL_LABELS}
        chosen={filters.goal}
        onChange={(goal) => changeFilters(shelf, { goal })}
      />
    </View>
  );
}
