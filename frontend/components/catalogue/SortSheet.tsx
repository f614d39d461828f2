import { ProgramSort } from '@gym/domain/contracts/catalogue';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { surfaces } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { SORT_LABELS } from '@/constants/labels';
import { sortBy, type Shelf } from '@/stores/catalogueFilters';

const MEANINGS: Record<ProgramSort, string> = {
  recommended: 'A mix of levels, goals and styles',
  most_followed: 'What other members chose',
  newest: 'The latest additions first',
  shortest: 'The fewest weeks first',
};

interface Props {
  shelf: Shelf;
  sort: ProgramSort;
  onClose: () => void;
}

export function SortSheet({ shelf, sort, onClose }: Props): ReactNode {
  return (
    <Sheet title="Sort by" onClose={onClose}>
      <Stack gap="sm" role="radiogroup" aria-label="Sort by">
        {ProgramSort.options.map((option) => (
          <Tappable
            key={option}
            role="radio"
            aria-checked={option === sort}
            onPress={() => {
              sortBy(shelf, option);
              onClose();
            }}
            style={[surfaces.row, styles.option]}
          >
            <Stack grow gap={0}>
              <Text variant="row">{SORT_LABELS[option]}</Text>
              <Text variant="caption" tone="secondary">
                {MEANINGS[option]}
              </Text>
            </Stack>
            {option === sort && <Icon icon={Check} tone="primary" />}
          </Tappable>
        ))}
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({ option: { flexDirection: 'row', alignItems: 'center' } });
