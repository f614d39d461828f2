import { Goal, Level } from '@gym/domain/contracts/programs';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { GOAL_LABELS, LEVEL_LABELS } from '@/constants/labels';
import { size, space } from '@/constants/theme';
import { changeFilters, useCatalogueFilters, type Shelf } from '@/stores/catalogueFilters';

const VALUES = { level: Level.options, goal: Goal.options };
const LABELS = { ...LEVEL_LABELS, ...GOAL_LABELS };

interface ToggleProps {
  shelf: Shelf;
  filter: 'level' | 'goal';
  value: Level | Goal;
}

/** Each chip watches only itself, so a tap renders one or two of them. */
function Toggle({ shelf, filter, value }: ToggleProps): ReactNode {
  const selected = useCatalogueFilters((state) => state[shelf].filters[filter] === value);
  return (
    <Chip
      label={LABELS[value]}
      selected={selected}
      onPress={() => changeFilters(shelf, { [filter]: selected ? undefined : value })}
    />
  );
}

/** Two rows of three across the screen. With large text they outgrow it, and scroll. */
export const LevelAndGoalChips = memo(function LevelAndGoalChips({
  shelf,
}: {
  shelf: Shelf;
}): ReactNode {
  const width = Math.min(useWindowDimensions().width, size.column);
  const minWidth = Math.floor((width - 2 * space.gutter - 2 * space.sm) / 3);
  return (
    <View>
      {(['level', 'goal'] as const).map((filter) => (
        <ChipStrip key={filter}>
          {VALUES[filter].map((value) => (
            <View key={value} style={{ minWidth }}>
              <Toggle shelf={shelf} filter={filter} value={value} />
            </View>
          ))}
        </ChipStrip>
      ))}
    </View>
  );
});
