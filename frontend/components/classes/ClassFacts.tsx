import type { GroupClass } from '@gym/domain/contracts/classes';
import type { Club } from '@gym/domain/contracts/club';
import { endOf } from '@gym/domain/rules/bookings';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { standingOf } from '@/utils/classWords';
import { formatDate } from '@/utils/dates';
import { counted, dotted } from '@/utils/words';

export function ClassFacts({
  groupClass,
  club,
}: {
  groupClass: GroupClass;
  club: Club;
}): ReactNode {
  const { name, coachName, room, startAt, durationMin, capacity, bookedCount, status } = groupClass;
  const standing = standingOf(groupClass, useNow(30_000));
  const times = [startAt, endOf(groupClass).toISOString()].map((moment) =>
    formatDate(moment, 'time', club.timeZone),
  );
  const facts = [
    {
      icon: Clock,
      accent: 'primary',
      title: formatDate(startAt, 'longDay', club.timeZone),
      detail: dotted(times.join('–'), `${durationMin} min`),
    },
    { icon: User, accent: 'purple', title: coachName, detail: 'Coach' },
    { icon: MapPin, accent: 'success', title: room, detail: club.name },
  ] as const;

  return (
    <Stack gap="md">
      <Stack gap="sm">
        <Badge {...standing} />
        <Text variant="hero" role="heading" aria-level={2}>
          {name}
        </Text>
      </Stack>
      <Card gap="md">
        {facts.map(({ icon, accent, title, detail }) => (
          <Stack key={accent} row accessible>
            <IconTile icon={icon} accent={accent} />
            <Stack grow gap={0}>
              <Text variant="row">{title}</Text>
              <Text variant="caption" tone="secondary">
                {detail}
              </Text>
            </Stack>
          </Stack>
        ))}
      </Card>
      {status === 'open' && (
        <Card>
          <Text variant="row">{`${bookedCount} of ${counted(capacity, 'place')} taken`}</Text>
          <ProgressBar
            label="Places taken"
            percent={(100 * bookedCount) / capacity}
            accent={standing.accent}
          />
        </Card>
      )}
    </Stack>
  );
}
