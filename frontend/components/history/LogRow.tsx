import { setCount, volumeKg } from '@gym/domain/rules/records';
import { logMinutes } from '@gym/domain/rules/trainingWeeks';
import { formatVolume } from '@gym/domain/rules/weights';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { surfaces } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, space, tint } from '@/constants/theme';
import { isQueued, type AnyLog } from '@/queries/sessionLogs';
import { useUser } from '@/stores/account';
import { formatDate } from '@/utils/dates';
import { openLog } from '@/utils/historyLinks';
import { counted, dotted } from '@/utils/words';

const BADGES = {
  waiting: { label: 'Waiting to send', accent: 'warning' },
  refused: { label: 'Needs attention', accent: 'danger' },
  delivered: undefined,
} as const;

export const LogRow = memo(function LogRow({ log }: { log: AnyLog }): ReactNode {
  const { weightUnit } = useUser();
  const badge = isQueued(log) ? BADGES[log.status] : undefined;
  const [minutes, volume] = [logMinutes(log), volumeKg(log.entries)];
  const [weekday, dayOfMonth] = formatDate(log.doneAt, 'day').split(' ');
  const figures = dotted(
    minutes > 0 && `${minutes} min`,
    counted(setCount(log.entries), 'set'),
    volume > 0 && formatVolume(volume, weightUnit),
  );
  const spoken = [
    log.dayTitle,
    log.programTitle,
    formatDate(log.doneAt, 'longDay'),
    figures,
    badge?.label,
  ];
  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => openLog(log.id)}
      style={[surfaces.row, styles.row]}
    >
      <Stack gap={0} align="center" style={styles.date}>
        <Text variant="badge" tone="primary">
          {weekday}
        </Text>
        <Text variant="section">{dayOfMonth}</Text>
      </Stack>
      <Stack grow gap="xs">
        {badge && <Badge {...badge} />}
        <Stack gap={0}>
          <Text variant="row">{log.dayTitle}</Text>
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {log.programTitle}
          </Text>
          <Text variant="caption" tone="soft">
            {figures}
          </Text>
        </Stack>
      </Stack>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap, paddingVertical: 14 },
  date: {
    minWidth: 52,
    padding: space.sm,
    borderRadius: radius.tile,
    backgroundColor: tint('primary'),
  },
});
