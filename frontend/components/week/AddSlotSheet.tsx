import type { Enrolment } from '@gym/domain/contracts/enrolments';
import { useState, type ReactNode } from 'react';
import { useOneDayForm } from '@/components/planning/useOneDayForm';
import { Choices } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { formatDate } from '@/utils/dates';

interface Props {
  date: string;
  active: readonly Enrolment[];
  /** The program offered first. */
  first: Enrolment;
  onClose: () => void;
}

export function AddSlotSheet({ date, active, first, onClose }: Props): ReactNode {
  const [pickedId, setPickedId] = useState<string>();
  const enrolment = active.find(({ id }) => id === pickedId) ?? first;
  const { fields, button } = useOneDayForm(enrolment, date, onClose);
  return (
    <Sheet title={formatDate(date, 'longDay')} onClose={onClose} footer={button}>
      {active.length > 1 && (
        <Choices
          label="Program"
          choices={active.map(({ id, program }) => ({ value: id, label: program.title }))}
          value={enrolment.id}
          onChange={setPickedId}
        />
      )}
      {fields}
    </Sheet>
  );
}
