import { currentExercise, nextSet, type Session } from '@gym/domain/rules/session/model';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { Demonstration } from '@/components/exercises/Demonstration';
import { ExerciseCues } from '@/components/exercises/ExerciseCues';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { space } from '@/constants/theme';
import { useFieldAboveKeyboard } from '@/hooks/useFieldAboveKeyboard';
import { useRoomFor } from '@/hooks/useRoomFor';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useSessionEnding } from '@/hooks/useSessionEnding';
import { type SetForm, SetForms } from '@/hooks/useSetForm';
import { useExerciseLibrary } from '@/queries/exercises';
import { useSession } from '@/stores/session';
import { goBack } from '@/utils/navigation';
import { Dock } from './Dock';
import { ExerciseActions, SkippedNotice } from './ExerciseActions';
import { ExerciseIntro } from './ExerciseIntro';
import { NoteSheet } from './NoteSheet';
import { OverviewSheet } from './OverviewSheet';
import { Plates } from './Plates';
import { SessionHeader } from './SessionHeader';
import { SetList } from './SetList';
import { SwapSheet } from './SwapSheet';
import { WarmUps } from './WarmUps';

/** Narrow phones are short too. Like large text, they need the height for the sets. */
const NARROW_WIDTH = 360;

function SaveProblem(): ReactNode {
  const problem = useSession((state) => state.saveProblem);
  const sync = useSession((state) => state.sync);
  return <Notice message={problem} action={{ label: 'Try again', onPress: sync }} />;
}

/** The session under way, one exercise at a time. */
export function Logger({ session }: { session: Session }): ReactNode {
  useScreenAwake();
  const ending = useSessionEnding(goBack);
  const [forms] = useState(() => new Map<number, SetForm>());
  const [sheet, setSheet] = useState<'overview' | 'swap' | 'note'>();
  const closeSheet = (): void => setSheet(undefined);

  const exercise = currentExercise(session);
  const { prescribed, lift } = exercise.plan;
  const library = useExerciseLibrary().data;
  const known = library?.[prescribed.exerciseId ?? ''];
  const videoUrl = prescribed.videoUrl ?? known?.videoUrl;
  const barWeightKg = lift.load === 'barbell' ? nextSet(session)?.values.weightKg : undefined;
  // It stays for the whole first exercise, so that no row moves under a thumb.
  const warmingUp = session.warmUps.length > 0 && exercise === session.exercises[0];
  const demonstrationHeight = useRoomFor(NARROW_WIDTH) ? 176 : 112;

  const scroll = useRef<ScrollView>(null);
  const top = useRef<View>(null);
  useFieldAboveKeyboard(scroll, top, !sheet);
  useEffect(() => scroll.current?.scrollTo({ y: 0, animated: false }), [exercise.key]);

  return (
    <SetForms value={forms}>
      <Screen
        scrollRef={scroll}
        header={
          <>
            <SessionHeader session={session} ending={ending} />
            <SaveProblem />
          </>
        }
        hero={
          <View ref={top} style={styles.hero}>
            {warmingUp && <WarmUps exercises={session.warmUps} />}
            {!!videoUrl && (
              <Demonstration
                name={prescribed.name}
                stillUrl={known?.stillUrl}
                videoUrl={videoUrl}
                style={{ height: demonstrationHeight }}
              />
            )}
          </View>
        }
        footer={<Dock session={session} ending={ending} onOverview={() => setSheet('overview')} />}
      >
        <Stack>
          <ExerciseIntro session={session} exercise={exercise} />
          {exercise.skipped ? (
            <SkippedNotice exercise={exercise} />
          ) : (
            <SetList exercise={exercise} />
          )}
          {barWeightKg !== undefined && <Plates weightKg={barWeightKg} />}
          <Notice accent="secondary" message={prescribed.note} />
          <ExerciseActions
            exercise={exercise}
            hasNote={session.note.trim() !== ''}
            onSwap={known && (() => setSheet('swap'))}
            onNote={() => setSheet('note')}
          />
        </Stack>
        {known && <ExerciseCues exercise={known} />}
      </Screen>
      {sheet === 'overview' && (
        <OverviewSheet session={session} onDiscard={ending.discard} onClose={closeSheet} />
      )}
      {sheet === 'swap' && known && (
        <SwapSheet exerciseKey={exercise.key} original={known} onClose={closeSheet} />
      )}
      {sheet === 'note' && <NoteSheet note={session.note} onClose={closeSheet} />}
    </SetForms>
  );
}

const styles = StyleSheet.create({ hero: { paddingTop: space.sm, marginBottom: -space.gap } });
