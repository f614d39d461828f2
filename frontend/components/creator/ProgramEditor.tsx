import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { PageHeader } from '@/components/ui/Headers';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { useProgramEditor } from '@/hooks/useProgramEditor';
import { NEW_PROGRAM, useEditing, type Editing } from '@/queries/authoring';
import { useUpload } from '@/queries/uploads';
import { confirm } from '@/stores/confirmations';
import { DetailsFields } from './DetailsFields';
import { WeekEditor } from './WeekEditor';

function Form({
  id,
  header,
  editing,
}: {
  id: string;
  header: ReactNode;
  editing: Editing;
}): ReactNode {
  const { draft, resumed, published, daysFixed } = editing;
  const { form, week, showWeek, save, discard, busy, problem } = useProgramEditor(id, draft);
  const cover = useUpload('cover', (url) => form.setValue('coverUrl', url));
  const waiting = { disabled: busy || cover.percent !== undefined, style: { flex: 1 } };

  async function askToDiscard(): Promise<void> {
    const question = {
      title: 'Discard these changes?',
      message: 'They were never saved to the server.',
      confirmLabel: 'Discard',
      destructive: true,
    };
    if (await confirm(question)) await discard();
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <Notice message={problem} />
          <Stack row gap="sm" align="stretch">
            <Button
              {...waiting}
              kind="secondary"
              label={published ? 'Unpublish' : 'Save draft'}
              onPress={() => save(false)}
            />
            <Button
              {...waiting}
              label={published ? 'Save' : 'Publish'}
              busy={busy}
              onPress={() => save(true)}
            />
          </Stack>
        </>
      }
    >
      {resumed && (
        <Notice
          accent="primary"
          message="Here is what you had written."
          action={{ label: 'Discard', onPress: askToDiscard }}
        />
      )}
      <DetailsFields form={form} cover={cover} daysFixed={daysFixed} />
      <WeekEditor form={form} week={week} onWeek={showWeek} />
    </Screen>
  );
}

export function ProgramEditor(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const editing = useEditing(id);
  const header = (
    <PageHeader title={id === NEW_PROGRAM ? 'New program' : 'Edit program'} fallback="/creator" />
  );
  if (editing.data) return <Form id={id} header={header} editing={editing.data} />;
  return (
    <Screen header={header}>
      <Loaded query={editing}>{() => null}</Loaded>
    </Screen>
  );
}
