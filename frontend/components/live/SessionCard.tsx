import { dateIn } from '@gym/domain/rules/calendar';
import { joinWindow, opensAt } from '@gym/domain/rules/joinWindow';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { Badge, Tag } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCallOff } from '@/hooks/useCallOff';
import { useOnline } from '@/hooks/useOnline';
import { useRoomFor } from '@/hooks/useRoomFor';
import { useSessionClock } from '@/hooks/useSessionClock';
import { useSessionChange, type TimedSession } from '@/queries/liveSessions';
import { useUser } from '@/stores/account';
import { enterCall } from '@/stores/callEntry';
import { formatDate, phoneZone } from '@/utils/dates';
import { dayFromNow } from '@/utils/planWords';

function stateOf(session: TimedSession, now: Date): string {
  const window = joinWindow(session, now);
  if (window === 'closed') return 'Ended';
  if (window === 'early') return `Opens at ${formatDate(opensAt(session).toISOString(), 'time')}`;
  const minutes = Math.ceil((Date.parse(session.startAt) - now.getTime()) / 60_000);
  if (minutes > 0) return `Starts in ${minutes} min`;
  return session.status === 'live' || session.clipUrl ? 'Under way' : 'Due to start';
}

function CoachButtons({ session, open }: { session: TimedSession; open: boolean }): ReactNode {
  const start = useSessionChange('start');
  const label = session.status === 'live' ? 'Rejoin' : 'Start';
  return (
    <Stack row gap="sm">
      <Button compact kind="secondary" {...useCallOff(session)} />
      <Button
        compact
        label={label}
        kind={open ? 'primary' : 'secondary'}
        disabled={!open}
        busy={start.isPending}
        onPress={() => start.mutate(session.id, { onSuccess: () => enterCall(session.id) })}
      />
    </Stack>
  );
}

/** A session with what its viewer can do: join it or, as its coach, run it. */
export function SessionCard({ session }: { session: TimedSession }): ReactNode {
  const { id, title, coachName, startAt, durationMin, status, clipUrl } = session;
  const isCoach = useUser().id === session.coachId;
  const now = useSessionClock(session);
  const open = useOnline() && joinWindow(session, now) === 'open';
  const roomy = useRoomFor(350);
  const day = dayFromNow(dateIn(phoneZone(), startAt), dateIn(phoneZone(), now));
  return (
    <Card role="group" aria-label={title}>
      <Stack row>
        {roomy && <IconTile icon={Video} accent={clipUrl ? 'purple' : 'primary'} />}
        <Stack grow gap={0}>
          <Text variant="row">{title}</Text>
          <Text variant="caption" tone="secondary">
            {coachName}
          </Text>
        </Stack>
        {!!clipUrl && <Badge label="Demo" accent="purple" />}
        {status === 'live' && <Badge label="Live" accent="success" />}
      </Stack>
      <Stack row wrap gap="sm">
        <Tag icon={Calendar} label={`${day}, ${formatDate(startAt, 'time')}`} />
        <Tag icon={Clock} label={`${durationMin} min`} />
      </Stack>
      <Stack row wrap gap="sm" justify="flex-end">
        <Text variant="label" tone={open ? 'success' : 'secondary'} style={{ flexGrow: 1 }}>
          {stateOf(session, now)}
        </Text>
        {isCoach ? (
          <CoachButtons session={session} open={open} />
        ) : (
          <Button
            compact
            label="Join"
            icon={Video}
            kind={open ? 'primary' : 'secondary'}
            disabled={!open}
            onPress={() => enterCall(id)}
          />
        )}
      </Stack>
    </Card>
  );
}
