import type { Exercise } from '@gym/domain/contracts/exercises';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Badge, Tag } from '@/components/ui/Badge';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { PageHeader } from '@/components/ui/Headers';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MUSCLE_LABELS } from '@/constants/labels';
import { useExerciseLibrary, type ExerciseLibrary } from '@/queries/exercises';
import { equipmentList } from '@/utils/programFacts';
import { dotted } from '@/utils/words';
import { Demonstration } from './Demonstration';
import { ExerciseCues } from './ExerciseCues';
import { ExerciseThumbnail } from './ExerciseThumbnail';

interface Props {
  exercise: Exercise;
  library: ExerciseLibrary;
}

function Substitutes({ exercise: { substitutes }, library }: Props): ReactNode {
  const ids = [...new Set([...substitutes.gym, ...substitutes.home])];
  const others = ids.flatMap((id) => library[id] ?? []);
  if (others.length === 0) return null;
  return (
    <Section title="Try instead">
      {others.map(({ id, name, equipment, stillUrl }) => (
        <Row
          key={id}
          leading={<ExerciseThumbnail stillUrl={stillUrl} />}
          title={name}
          detail={dotted(
            substitutes.home.includes(id) ? 'Gym or home' : 'Gym',
            equipmentList(equipment),
          )}
          onPress={() => router.push(`/exercises/${id}`)}
        />
      ))}
    </Section>
  );
}

function Guide({ exercise, library }: Props): ReactNode {
  const { muscles, secondaryMuscles, equipment, perSide } = exercise;
  return (
    <>
      <Stack gap="sm">
        <Stack row wrap gap="sm">
          {muscles.map((muscle) => (
            <Badge key={muscle} label={MUSCLE_LABELS[muscle]} accent="warning" />
          ))}
          {secondaryMuscles.map((muscle) => (
            <Tag key={muscle} label={MUSCLE_LABELS[muscle]} />
          ))}
        </Stack>
        <Text tone="secondary">
          {dotted(equipmentList(equipment), perSide && 'One side at a time')}
        </Text>
      </Stack>
      <ExerciseCues exercise={exercise} />
      <Substitutes exercise={exercise} library={library} />
    </>
  );
}

export function ExerciseScreen({ id }: { id: string }): ReactNode {
  const library = useExerciseLibrary();
  // By value, since the id comes from a link and could be "constructor".
  const exercise = Object.values(library.data ?? {}).find((known) => known.id === id);
  return (
    <Screen
      header={<PageHeader title={exercise?.name ?? 'Exercise'} fallback="/programs" />}
      hero={
        exercise && (
          <Demonstration
            name={exercise.name}
            stillUrl={exercise.stillUrl}
            videoUrl={exercise.videoUrl}
          />
        )
      }
    >
      <Loaded query={library} skeleton={{ rows: 2, height: 260 }}>
        {(all) =>
          exercise ? (
            <Guide exercise={exercise} library={all} />
          ) : (
            <EmptyCard
              icon={SearchX}
              title="Exercise not found"
              message="The link may be wrong."
              action={{ label: 'Browse programs', onPress: () => router.dismissTo('/programs') }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
