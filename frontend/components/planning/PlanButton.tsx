import type { Enrolment } from '@gym/domain/contracts/enrolments';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { PlanSheet } from './PlanSheet';

interface Props extends Omit<ComponentProps<typeof Button>, 'label' | 'onPress'> {
  enrolment: Enrolment;
}

export function PlanButton({ enrolment, ...look }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label="Add to my week" {...look} onPress={() => setOpen(true)} />
      {open && <PlanSheet enrolment={enrolment} onClose={() => setOpen(false)} />}
    </>
  );
}
