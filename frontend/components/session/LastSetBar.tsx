import { exerciseWithSet, type Session } from '@gym/domain/rules/session/model';
import { lastLoggedSet } from '@gym/domain/rules/session/sets';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useSetActions } from '@/hooks/useSetActions';
import { useUser } from '@/stores/account';
import { setsText } from '@/utils/setText';
import { dotted } from '@/utils/words';
import { RestBar } from './RestBar';

/** The rest after the last set, or else that set. Its undo is here because the screen moves on by itself. */
export function LastSetBar({ session }: { session: Session }): ReactNode {
  const { weightUnit } = useUser();
  const actions = useSetActions();
  const last = lastLoggedSet(session);
  if (!last) return null;

  const undo = (
    <IconButton
      icon={Undo2}
      label="Undo last set"
      ground="clear"
      tone="soft"
      onPress={() => actions.undo(last.key)}
    />
  );
  if (session.timer) return <RestBar timer={session.timer} undo={undo} />;
  const name = exerciseWithSet(session, last.key)?.plan.prescribed.name;
  return (
    <Stack row gap={0}>
      {undo}
      <Text variant="caption" tone="secondary" numberOfLines={2} aria-live="polite">
        {dotted(`Logged ${setsText([last.values], weightUnit)}`, name)}
      </Text>
    </Stack>
  );
}
