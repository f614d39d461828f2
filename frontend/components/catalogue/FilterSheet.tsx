import type { ProgramFilters } from '@gym/domain/contracts/catalogue';
import { Equipment, HOME_EQUIPMENT } from '@gym/domain/contracts/exercises';
import { Location, type ProgramSummary } from '@gym/domain/contracts/programs';
import { activeFilters, type FilterName } from '@gym/domain/rules/programSearch';
import { useMemo, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Choices, type Choice } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { LOCATION_LABELS } from '@/constants/labels';
import { space } from '@/constants/theme';
import type { ShelfView } from '@/hooks/useShelf';
import { changeFilters, resetFilters } from '@/stores/catalogueFilters';
import { counted } from '@/utils/words';
import { EquipmentChips } from './EquipmentChips';

const ALWAYS_IN_VIEW: readonly FilterName[] = ['level', 'goal', 'q'];
const ANY = { value: undefined, label: 'Any' };
const LOCATIONS = Location.options.map((value) => ({ value, label: LOCATION_LABELS[value] }));
const LENGTHS = [20, 30, 45, 60].map((value) => ({ value, label: String(value) }));

/** The chosen filters that live in this sheet. */
export function sheetFilters(filters: ProgramFilters): FilterName[] {
  return activeFilters(filters)
    .filter((name) => !ALWAYS_IN_VIEW.includes(name))
    .reverse();
}

function choicesIn(stock: ProgramSummary[]): {
  days: Choice<number>[];
  creators: Choice<string>[];
} {
  const creators = new Map(stock.map(({ creatorId, creatorName }) => [creatorId, creatorName]));
  return {
    days: [...new Set(stock.map(({ daysPerWeek }) => daysPerWeek))]
      .sort()
      .map((value) => ({ value, label: String(value) })),
    creators: [...creators]
      .map(([value, label]) => ({ value, label }))
      .sort((a, b) => a.label.localeCompare(b.label)),
  };
}

/** Each tap filters at once, so the button only reports the count and closes. */
export function FilterSheet({
  view,
  onClose,
}: {
  view: ShelfView;
  onClose: () => void;
}): ReactNode {
  const { shelf, filters, stock, matches } = view;
  const { days, creators } = useMemo(() => choicesIn(stock), [stock]);
  const atHome = shelf === 'home' || filters.location === 'home';
  const count = matches.data?.length;
  const change = (filter: ProgramFilters): void => changeFilters(shelf, filter);

  const footer = (
    <Stack row wrap>
      <Button kind="secondary" label="Clear all" onPress={() => resetFilters(shelf)} />
      <Button
        label={
          count === undefined ? 'Done' : count ? `Show ${counted(count, 'program')}` : 'No match'
        }
        onPress={onClose}
        style={{ flexGrow: 1, flexBasis: 160, paddingHorizontal: space.xs }}
      />
    </Stack>
  );

  return (
    <Sheet title="Filters" onClose={onClose} footer={footer}>
      {shelf === 'all' && (
        <Choices
          label="Location"
          choices={[ANY, ...LOCATIONS]}
          value={filters.location}
          onChange={(location) => change({ location })}
        />
      )}
      <Choices
        label="Days a week"
        choices={[ANY, ...days]}
        value={filters.daysPerWeek}
        onChange={(daysPerWeek) => change({ daysPerWeek })}
      />
      <Choices
        label="Minutes a session, at most"
        choices={[ANY, ...LENGTHS]}
        value={filters.maxMinutes}
        onChange={(maxMinutes) => change({ maxMinutes })}
      />
      <Choices
        label="Creator"
        choices={[ANY, ...creators]}
        value={filters.creatorId}
        onChange={(creatorId) => change({ creatorId })}
      />
      <Stack gap="xs">
        <Text variant="label">Equipment I have</Text>
        <Text variant="caption" tone="secondary">
          Shows the programs that need nothing else.
        </Text>
        <EquipmentChips
          offered={
            atHome
              ? [...new Set([...HOME_EQUIPMENT, ...(filters.equipment ?? [])])]
              : Equipment.options
          }
          owned={filters.equipment}
          onChange={(equipment) => change({ equipment })}
        />
      </Stack>
    </Sheet>
  );
}
