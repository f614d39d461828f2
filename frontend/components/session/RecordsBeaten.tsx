import type { WeightUnit } from '@gym/domain/contracts/measures';
import type { SessionLog } from '@gym/domain/contracts/sessionLogs';
import { type BeatenRecord, recordsBeaten } from '@gym/domain/rules/records';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useExerciseRecords } from '@/queries/history';
import { useUser } from '@/stores/account';
import { openExerciseProgress } from '@/utils/historyLinks';
import { markText, recordName } from '@/utils/historyText';

function describe({ kind, assisted, mark, previous }: BeatenRecord, unit: WeightUnit): string {
  const [now, before] = [mark, previous].map((each) => markText(kind, each, unit));
  return `${recordName(kind, assisted)}: ${now} (was ${before})`;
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
          onPress={() => openExerciseProgress(record.key)}
        />
      ))}
    </Section>
  );
}
