import type { SessionLog } from '@gym/domain/contracts/sessionLogs';
import { enrolmentToCredit, isFinished } from '@gym/domain/rules/progress';
import { setCount, volumeKg } from '@gym/domain/rules/records';
import { logMinutes } from '@gym/domain/rules/trainingWeeks';
import { formatVolume } from '@gym/domain/rules/weights';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Layers from 'lucide-react-native/icons/layers';
import Timer from 'lucide-react-native/icons/timer';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { EnrolmentCard } from '@/components/following/EnrolmentCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { type Figure, Figures } from '@/components/ui/Figures';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useEnrolments } from '@/queries/enrolments';
import { useUser } from '@/stores/account';
import { useQueuedLogs } from '@/stores/outbox';
import { openLog } from '@/utils/historyLinks';
import { weekAndDay } from '@/utils/planWords';
import { dotted } from '@/utils/words';
import { RecordsBeaten } from './RecordsBeaten';

const WHEREABOUTS = {
  waiting: { tone: 'secondary', words: 'Saved on this phone. It will be sent by itself.' },
  refused: { tone: 'danger', words: 'Saved on this phone, but not accepted. Open it to fix it.' },
  delivered: { tone: 'success', words: 'Saved to your account' },
} as const;

export function Summary({ log }: { log: SessionLog }): ReactNode {
  const { weightUnit } = useUser();
  const status = useQueuedLogs().find(({ id }) => id === log.id)?.status ?? 'delivered';
  const enrolment = enrolmentToCredit(useEnrolments().data ?? [], log);
  const finishedId = enrolment && isFinished(enrolment) ? enrolment.id : undefined;

  const volume = volumeKg(log.entries);
  const figures: Figure[] = [
    { label: 'Time', value: `${logMinutes(log)} min`, icon: Timer },
    { label: 'Sets', value: setCount(log.entries), icon: Layers, accent: 'success' },
  ];
  if (volume > 0)
    figures.push({
      label: 'Volume',
      value: formatVolume(volume, weightUnit),
      icon: Weight,
      accent: 'purple',
    });

  return (
    <Screen
      footer={
        <>
          {!!finishedId && (
            <Button
              label="See what to follow next"
              onPress={() => router.replace(`/following/${finishedId}`)}
            />
          )}
          <Button
            kind={finishedId ? 'secondary' : 'primary'}
            label="Done"
            onPress={() => router.dismissTo('/')}
          />
        </>
      }
    >
      <Stack align="center" gap="sm" style={{ paddingTop: space.md }}>
        <IconTile icon={Check} accent="success" large />
        <Text variant="title" role="heading" centred>
          {finishedId ? 'Program complete' : 'Session complete'}
        </Text>
        <Text tone="soft" centred>
          {dotted(log.dayTitle, weekAndDay(log))}
        </Text>
        <Text variant="caption" tone={WHEREABOUTS[status].tone} role="status" centred>
          {WHEREABOUTS[status].words}
        </Text>
      </Stack>
      <Card style={{ paddingHorizontal: space.xs }}>
        <Figures figures={figures} />
      </Card>
      {enrolment && (
        <Section title="Your progress">
          <EnrolmentCard enrolment={enrolment} />
        </Section>
      )}
      <RecordsBeaten log={log} />
      <Row
        icon={ClipboardList}
        title="Review your sets"
        detail="See or correct this session"
        onPress={() => openLog(log.id)}
      />
    </Screen>
  );
}
