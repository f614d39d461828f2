import { activeFilters } from '@gym/domain/rules/programSearch';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FinderOffer } from '@/components/finder/FinderOffer';
import { Button } from '@/components/ui/Button';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SORT_LABELS } from '@/constants/labels';
import { space } from '@/constants/theme';
import type { ShelfView } from '@/hooks/useShelf';
import { changeFilters, resetFilters } from '@/stores/catalogueFilters';
import { filterInWords } from '@/utils/filterWords';
import { counted } from '@/utils/words';
import { sheetFilters } from './FilterSheet';
import { SortSheet } from './SortSheet';

/** Above the cards: how many there are, their order, and the filters that the sheet hides. */
export function ResultsBar({ view }: { view: ShelfView }): ReactNode {
  const { shelf, filters, sort, stock, matches } = view;
  const [sorting, setSorting] = useState(false);
  if (!matches.data) return null;
  const filtered = activeFilters(filters).length > 0;
  const hidden = sheetFilters(filters).map((name) => ({
    name,
    label: filterInWords(name, filters, stock),
  }));

  return (
    <Stack gap={0} style={styles.bar}>
      {hidden.length > 0 && (
        <ChipStrip>
          {hidden.map(({ name, label }) => (
            <Chip
              key={name}
              selected
              icon={X}
              label={label}
              onPress={() => changeFilters(shelf, { [name]: undefined })}
            />
          ))}
        </ChipStrip>
      )}
      {!filtered && <FinderOffer style={styles.offer} />}
      <Stack row wrap gap={0} justify="space-between">
        <Stack row gap="sm">
          <Text variant="label" tone="secondary" role="status" aria-live="polite">
            {counted(matches.data.length, 'program')}
          </Text>
          {filtered && <Button kind="link" label="Clear all" onPress={() => resetFilters(shelf)} />}
        </Stack>
        <Button
          kind="link"
          icon={ArrowUpDown}
          label={SORT_LABELS[sort]}
          aria-label={`Sort: ${SORT_LABELS[sort]}`}
          onPress={() => setSorting(true)}
        />
      </Stack>
      {sorting && <SortSheet shelf={shelf} sort={sort} onClose={() => setSorting(false)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Its 44-point targets bring their own air.
  bar: { marginVertical: -space.gap },
  offer: { marginTop: space.sm },
});
