import { MAX_NOTE_LENGTH } from '@gym/domain/contracts/sessionLogs';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { useEditSession } from '@/stores/session';

export function NoteSheet({ note, onClose }: { note: string; onClose: () => void }): ReactNode {
  const edit = useEditSession();
  return (
    <Sheet
      title="Session note"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Field
        label="Note"
        labelHidden
        multiline
        autoFocus
        placeholder="Seat height, a niggle, how it felt"
        hint={`Saved as you type. ${note.length} of ${MAX_NOTE_LENGTH} characters.`}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={(text) => edit((session) => ({ ...session, note: text }))}
      />
    </Sheet>
  );
}
