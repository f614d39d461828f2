import { activeFilters, waysOut } from '@gym/domain/rules/programSearch';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import type { ShelfView } from '@/hooks/useShelf';
import { changeFilters, resetFilters } from '@/stores/catalogueFilters';
import { filterInWords } from '@/utils/filterWords';
import { counted } from '@/utils/words';

const WAYS_OFFERED = 3;

export function NoMatches({ view: { shelf, filters, stock } }: { view: ShelfView }): ReactNode {
  if (activeFilters(filters).length === 0) {
    return <EmptyCard icon={SearchX} title="No programs yet" message="Look again soon." />;
  }
  const ways = waysOut(stock, filters).slice(0, WAYS_OFFERED);
  const clearAll = { label: 'Clear all filters', onPress: () => resetFilters(shelf) };
  return (
    <Stack>
      <EmptyCard
        icon={SearchX}
        title="No program matches"
        message={ways.length > 0 ? 'Drop one filter to see some.' : 'Try again with fewer filters.'}
        action={ways.length > 0 ? undefined : clearAll}
      />
      {ways.map(({ drop, count }) => (
        <Row
          key={drop}
          icon={X}
          title={`Drop “${filterInWords(drop, filters, stock)}”`}
          detail={counted(count, 'program')}
          onPress={() => changeFilters(shelf, { [drop]: undefined })}
        />
      ))}
    </Stack>
  );
}
