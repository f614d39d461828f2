import type { Club } from '@gym/domain/contracts/club';
import { randomUUID } from 'expo-crypto';
import type { Href } from 'expo-router';
import { useState, type ComponentType, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PageHeader } from '@/components/ui/Headers';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useDiscardQuestion } from '@/hooks/useDiscardQuestion';
import { useSubmit } from '@/hooks/useSubmit';
import { useHomeClub } from '@/queries/club';
import { toast } from '@/stores/toasts';
import { goBack } from '@/utils/navigation';

interface Props<Typed extends FieldValues, Parsed> {
  title: string;
  submitLabel: string;
  parent?: Href;
  form: UseFormReturn<Typed, unknown, Parsed>;
  /** Gives the message to show. Every try carries the same id, so a retry cannot double a record. */
  save: (values: Parsed & { id: string }) => Promise<string>;
  children: ReactNode;
}

export function DeskForm<Typed extends FieldValues, Parsed>({
  title,
  submitLabel,
  parent = '/staff',
  form,
  save,
  children,
}: Props<Typed, Parsed>): ReactNode {
  const [id] = useState(randomUUID);
  const allowLeaving = useDiscardQuestion(form.formState.isDirty);
  const { submit, busy, problem } = useSubmit(form, async (values) => {
    toast({ message: await save({ ...values, id }) });
    allowLeaving();
    goBack(parent);
  });
  return (
    <Screen
      header={<PageHeader title={title} fallback={parent} />}
      footer={
        <>
          <Notice message={problem} />
          <Button label={submitLabel} busy={busy} onPress={submit} />
        </>
      }
    >
      <Card gap="gutter">{children}</Card>
    </Screen>
  );
}

export interface ClubFormProps {
  title: string;
  club: Club;
}

/** Holds a form back until the club's time zone and currency are known. */
export function withClub(title: string, Form: ComponentType<ClubFormProps>): ComponentType {
  return function FormWithClub(): ReactNode {
    const homeClub = useHomeClub();
    if (homeClub.data) return <Form title={title} club={homeClub.data} />;
    return (
      <Screen header={<PageHeader title={title} fallback="/staff" />}>
        <Loaded query={homeClub}>{() => null}</Loaded>
      </Screen>
    );
  };
}
