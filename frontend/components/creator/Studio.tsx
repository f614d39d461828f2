import type { Program } from '@gym/domain/contracts/programs';
import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { PageHeader } from '@/components/ui/Headers';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useRoomFor } from '@/hooks/useRoomFor';
import { NEW_PROGRAM, useOwnPrograms } from '@/queries/authoring';
import { counted, dotted } from '@/utils/words';

const edit = (id: string): void => router.push(`/creator/programs/${id}`);

function OwnProgramRow({ program }: { program: Program }): ReactNode {
  const { id, title, followerCount, weeks, published } = program;
  // Where the title needs the room, only a draft is marked.
  const marked = useRoomFor(375) || !published;
  return (
    <Row
      title={title}
      detail={dotted(counted(followerCount, 'follower'), counted(weeks, 'week'))}
      trailing={
        marked && (
          <Badge
            label={published ? 'Published' : 'Draft'}
            accent={published ? 'success' : 'secondary'}
          />
        )
      }
      onPress={() => edit(id)}
    />
  );
}

export function Studio(): ReactNode {
  return (
    <Screen
      fixed
      header={<PageHeader title="Creator studio" fallback="/member" />}
      footer={<Button icon={Plus} label="Write a program" onPress={() => edit(NEW_PROGRAM)} />}
    >
      <List
        query={useOwnPrograms()}
        header={
          <Stack gap="lg">
            <Row
              icon={Video}
              title="Live sessions"
              detail="Schedule, start and end"
              onPress={() => router.push('/creator/live')}
            />
            <Text variant="section" role="heading" aria-level={2}>
              My programs
            </Text>
          </Stack>
        }
        keyOf={(program) => program.id}
        renderItem={(program) => <OwnProgramRow program={program} />}
        empty={
          <EmptyCard
            icon={NotebookPen}
            title="No programs yet"
            message="Write one, and members will find it in the catalogue under your name."
          />
        }
      />
    </Screen>
  );
}
