import {
  missingField,
  openSets,
  type SessionExercise,
  type SessionSet,
} from '@gym/domain/rules/session/model';
import { formatClock } from '@gym/domain/rules/typedNumbers';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useSetActions } from '@/hooks/useSetActions';
import { FIELD_NAMES } from '@/utils/setText';

export const mainButton: ViewStyle = { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 8 };

/** The main button for the next set, and beside it the one that logs all that are left. */
export function SetButtons({
  exercise,
  set,
}: {
  exercise: SessionExercise;
  set: SessionSet;
}): ReactNode {
  const { log, countDown, focus } = useSetActions();
  const open = openSets(exercise).map(({ key }) => key);
  const { durationSec } = set.values;

  const missing = missingField(exercise.plan, set.values);
  if (missing) {
    const label = `Enter ${FIELD_NAMES[missing].toLowerCase()}`;
    return <Button label={label} onPress={() => focus(set.key, missing)} style={mainButton} />;
  }
  return (
    <>
      {open.length > 1 && (
        <Button
          kind="secondary"
          label="All sets"
          aria-label="Log all sets"
          onPress={() => log(open)}
        />
      )}
      {open.length === 1 && !!durationSec && (
        <Button kind="secondary" label="Log set" onPress={() => log(open)} />
      )}
      {durationSec ? (
        <Button
          icon={Play}
          label={`Start ${formatClock(durationSec)}`}
          onPress={() => countDown(set.key)}
          style={mainButton}
        />
      ) : (
        <Button
          label={`Log set ${exercise.sets.indexOf(set) + 1}`}
          onPress={() => log([set.key])}
          style={mainButton}
        />
      )}
    </>
  );
}
