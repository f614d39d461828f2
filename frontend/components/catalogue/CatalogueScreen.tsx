import type { ProgramSummary } from '@gym/domain/contracts/programs';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { ProgramCard } from '@/components/programs/ProgramCard';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useBatches } from '@/hooks/useBatches';
import { useShelf } from '@/hooks/useShelf';
import type { Shelf } from '@/stores/catalogueFilters';
import { FilterSheet } from './FilterSheet';
import { LevelAndGoalChips } from './LevelAndGoalChips';
import { NoMatches } from './NoMatches';
import { ResultsBar } from './ResultsBar';
import { SearchBar } from './SearchBar';

/** About one card. Every card drawn out of sight is drawn again on each filter tap. */
const DRAW_AHEAD = 150;

const keyOf = ({ id }: ProgramSummary): string => id;
const renderCard = (program: ProgramSummary): ReactNode => <ProgramCard program={program} />;

/** The Programs tab and Home training, which differ only in their title and their shelf. */
export function CatalogueScreen({ shelf, title }: { shelf: Shelf; title: ReactNode }): ReactNode {
  const view = useShelf(shelf);
  const { filters, sort } = view;
  const feed = useBatches(view.matches, JSON.stringify([filters, sort]));
  const [filtering, setFiltering] = useState(false);
  const openFilters = useCallback(() => setFiltering(true), []);
  const list = useRef<FlashListRef<ProgramSummary>>(null);

  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters, sort]);

  return (
    <Screen
      fixed
      header={
        <>
          {title}
          <SearchBar shelf={shelf} onOpenFilters={openFilters} />
          <LevelAndGoalChips shelf={shelf} />
        </>
      }
    >
      <List
        ref={list}
        query={feed}
        keyOf={keyOf}
        drawDistance={DRAW_AHEAD}
        renderItem={renderCard}
        header={<ResultsBar view={view} />}
        skeleton={{ rows: 3, height: 160 }}
        empty={<NoMatches view={view} />}
      />
      {filtering && <FilterSheet view={view} onClose={() => setFiltering(false)} />}
    </Screen>
  );
}
