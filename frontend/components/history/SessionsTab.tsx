import type { SessionLog } from '@gym/domain/contracts/sessionLogs';
import { dateIn, weekStartOf } from '@gym/domain/rules/calendar';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useMemo, type ReactNode } from 'react';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useToday } from '@/hooks/useNow';
import { useLogFeed } from '@/queries/sessionLogs';
import { useQueuedLogs } from '@/stores/outbox';
import { phoneZone } from '@/utils/dates';
import { weekHeading } from '@/utils/historyText';
import { LogRow } from './LogRow';

/** The logs, with the Monday of each local week ahead of its first one. */
function underWeeks(logs: SessionLog[]): (string | SessionLog)[] {
  const zone = phoneZone();
  const weeks = logs.map(({ doneAt }) => weekStartOf(dateIn(zone, doneAt)));
  // A set keeps each Monday where it first appears.
  return [...new Set(logs.flatMap((log, index) => [weeks[index] ?? '', log]))];
}

function Heading({ children }: { children: string }): ReactNode {
  return (
    <Text
      variant="eyebrow"
      tone="secondary"
      role="heading"
      aria-level={2}
      style={{ paddingTop: space.sm }}
    >
      {children}
    </Text>
  );
}

export function SessionsTab(): ReactNode {
  const feed = useLogFeed();
  const today = useToday();
  const rows = useMemo(() => feed.data && underWeeks(feed.data), [feed.data]);
  const unsent = useQueuedLogs()
    .filter(({ id }) => !feed.data?.some((stored) => stored.id === id))
    .reverse();

  return (
    <List
      query={{ ...feed, data: rows }}
      keyOf={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={(row) =>
        typeof row === 'string' ? (
          <Heading>{weekHeading(row, today)}</Heading>
        ) : (
          <LogRow log={row} />
        )
      }
      skeleton={{ rows: 5, height: 88 }}
      header={
        unsent.length > 0 && (
          <>
            <Heading>On this phone</Heading>
            {unsent.map((log) => (
              <LogRow key={log.id} log={log} />
            ))}
          </>
        )
      }
      empty={
        unsent.length === 0 && (
          <EmptyCard
            icon={ClipboardList}
            title="No sessions yet"
            message="Every session that you complete is kept here, set by set."
            action={{ label: 'Find a program', onPress: () => router.dismissTo('/programs') }}
          />
        )
      }
    />
  );
}
