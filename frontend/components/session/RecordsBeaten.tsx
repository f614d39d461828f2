import type { Mark, RecordKind } from '@gym/domain/contracts/history';
import type { WeightUnit } from '@gym/domain/contracts/measures';
import type { SessionLog } from '@gym/domain/contracts/sessionLogs';
import { type BeatenRecord, recordsBeaten } from '@gym/domain/rules/records';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useExerciseRecords } from '@/queries/history';
import { useUser } from '@/stores/account';
import { setsText } from '@/utils/setText';

const HEADLINES: Record<RecordKind, string> = {
  weight: 'Heaviest yet',
  estimatedMax: 'Strongest set',
  reps: 'Most reps',
  duration: 'Longest yet',
};

function describe({ kind, assisted, mark, previous }: BeatenRecord, unit: WeightUnit): string {
  const headline = kind === 'weight' && assisted ? 'Least help yet' : HEADLINES[kind];
  const written = (set: Mark): string => setsText([set], unit);
  return `${headline}: ${written(mark)}\nBest before: ${written(previous)}`;
}

/** One line an exercise, for the weightiest of the records that it beat. */
export function RecordsBeaten({ log }: { log: SessionLog }): ReactNode {
  const { weightUnit } = useUser();
  const beaten = recordsBeaten(useExerciseRecords().data ?? [], log).filter(
    ({ key }, index, all) => key !== all[index - 1]?.key,
  );
  if (beaten.length === 0) return null;
  return (
    <Section title={beaten.length === 1 ? 'A new record' : `${beaten.length} new records`}>
      {beaten.map((record) => (
        <Row
          key={record.key}
          icon={Trophy}
          accent="warning"
          title={record.name}
          detail={describe(record, weightUnit)}
        />
      ))}
    </Section>
  );
}
