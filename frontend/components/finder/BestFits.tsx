import { bestFits, WISHES, type Wish, type Wishes } from '@gym/domain/rules/programFinder';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Tag } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ChipStrip } from '@/components/ui/Chip';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Loaded } from '@/components/ui/Loaded';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useCatalogue } from '@/queries/programs';
import { resetFilters } from '@/stores/catalogueFilters';
import { mapLoadable } from '@/utils/loadable';
import { FitCard } from './FitCard';
import { wishInWords } from './questions';

interface Props {
  wishes: Wishes;
  onChange: (wish: Wish) => void;
}

export function BestFits({ wishes, onChange }: Props): ReactNode {
  const fits = mapLoadable(useCatalogue(), (programs) => bestFits(programs, wishes));

  function browse(): void {
    resetFilters('all', { level: wishes.level, goal: wishes.goal, ...wishes.place });
    router.dismissTo('/programs');
  }

  return (
    <Stack gap="md">
      <Stack gap={0}>
        <Text variant="title" role="heading" aria-level={2}>
          Your best fits
        </Text>
        <ChipStrip>
          {WISHES.map((wish) => (
            <Tappable
              key={wish}
              aria-label={`Change: ${wishInWords(wish, wishes)}`}
              onPress={() => onChange(wish)}
              style={{ justifyContent: 'center' }}
            >
              <Tag icon={Pencil} label={wishInWords(wish, wishes)} />
            </Tappable>
          ))}
        </ChipStrip>
      </Stack>
      <Loaded
        query={fits}
        skeleton={{ rows: 2, height: 300 }}
        empty={
          <EmptyCard
            icon={SearchX}
            title="Nothing fits yet"
            message="Try another place, or add some equipment."
          />
        }
      >
        {(found) =>
          found.map((fit, index) => (
            <FitCard key={fit.program.id} fit={fit} wishes={wishes} isFirst={index === 0} />
          ))
        }
      </Loaded>
      <Button kind="secondary" label="Browse more like these" onPress={browse} />
    </Stack>
  );
}
