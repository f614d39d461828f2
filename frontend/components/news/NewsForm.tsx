import { NewsPost } from '@gym/domain/contracts/news';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { MediaField } from '@/components/media/MediaField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/Field';
import { PageHeader } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDiscardQuestion } from '@/hooks/useDiscardQuestion';
import { useSubmit } from '@/hooks/useSubmit';
import { usePostNews } from '@/queries/news';
import { useUpload } from '@/queries/uploads';
import { useUser } from '@/stores/account';
import { toast } from '@/stores/toasts';
import { goBack } from '@/utils/navigation';

export function NewsForm(): ReactNode {
  const { canPostNetworkNews } = useUser();
  const post = usePostNews();
  const [id] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(NewsPost),
    defaultValues: { title: '', body: '', imageUrl: null, network: false },
  });
  const { control, setValue } = form;
  const [imageUrl, network = false] = useWatch({ control, name: ['imageUrl', 'network'] });
  const upload = useUpload('newsImage', (url) => setValue('imageUrl', url, { shouldDirty: true }));
  const allowLeaving = useDiscardQuestion(form.formState.isDirty);
  const { submit, busy, problem } = useSubmit(form, async (item) => {
    await post.mutateAsync({ ...item, id });
    toast({ message: 'News posted' });
    allowLeaving();
    goBack('/staff');
  });

  return (
    <Screen
      header={<PageHeader title="Post news" fallback="/staff" />}
      footer={
        <>
          <Notice message={problem} />
          <Button
            label="Post"
            busy={busy}
            disabled={upload.percent !== undefined}
            onPress={submit}
          />
        </>
      }
    >
      <Card gap="gutter">
        <FormField control={control} name="title" label="Title" />
        <FormField control={control} name="body" label="Text" multiline />
        <MediaField
          noun="picture"
          upload={upload}
          url={imageUrl}
          onRemove={() => setValue('imageUrl', null, { shouldDirty: true })}
        />
      </Card>
      {canPostNetworkNews && (
        <SwitchRow
          icon={Globe}
          title="All clubs"
          detail="Otherwise only your club's members see it"
          value={network}
          onChange={(on) => setValue('network', on)}
        />
      )}
    </Screen>
  );
}
