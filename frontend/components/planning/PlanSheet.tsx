import type { Enrolment } from '@gym/domain/contracts/enrolments';
import { weekStartOf } from '@gym/domain/rules/calendar';
import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { SubTabs } from '@/components/ui/SubTabs';
import { toast } from '@/stores/toasts';
import { formatDate, today } from '@/utils/dates';
import { openWeek } from '@/utils/planNavigation';
import { counted } from '@/utils/words';
import { DatePicker } from './DatePicker';
import { useOneDayForm } from './useOneDayForm';
import { useWholeProgramForm } from './useWholeProgramForm';

const SCOPES = [
  { value: 'whole', label: 'Whole program' },
  { value: 'day', label: 'One day' },
] as const;

interface Props {
  enrolment: Enrolment;
  onClose: () => void;
}

export function PlanSheet({ enrolment, onClose }: Props): ReactNode {
  const [scope, setScope] = useState<'whole' | 'day'>('whole');
  const [date, setDate] = useState(today);

  function finish(message: string, from = date): void {
    onClose();
    toast({
      message,
      action: { label: 'See my week', onPress: () => openWeek(weekStartOf(from)) },
    });
  }

  const forms = {
    whole: useWholeProgramForm(enrolment, (dates) =>
      finish(`${counted(dates.length, 'session')} planned`, dates[0]),
    ),
    day: useOneDayForm(enrolment, date, () => finish(`Added to ${formatDate(date, 'day')}`)),
  };

  return (
    <Sheet title="Add to my week" onClose={onClose} footer={forms[scope].button}>
      <SubTabs tabs={SCOPES} value={scope} onChange={setScope} />
      {scope === 'day' && <DatePicker label="Day" date={date} onChange={setDate} />}
      {forms[scope].fields}
    </Sheet>
  );
}
