import { MAX_DAYS_A_WEEK } from '@gym/domain/contracts/authoring';
import { MAX_WEEKS } from '@gym/domain/contracts/programs';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { MediaField } from '@/components/media/MediaField';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GOAL_LABELS, LEVEL_LABELS, LOCATION_LABELS } from '@/constants/labels';
import type { DraftForm } from '@/hooks/useProgramEditor';
import type { Upload } from '@/queries/uploads';

const CHOICES = {
  level: { label: 'Level', labels: LEVEL_LABELS },
  goal: { label: 'Goal', labels: GOAL_LABELS },
  location: { label: 'Location', labels: LOCATION_LABELS },
};

const COUNTS = {
  weeks: { label: 'Weeks', most: MAX_WEEKS },
  daysPerWeek: { label: 'Days a week', most: MAX_DAYS_A_WEEK },
};

function ChoiceField({ form, name }: { form: DraftForm; name: keyof typeof CHOICES }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const choices = Object.entries(CHOICES[name].labels).map(([value, label]) => ({ value, label }));
  return (
    <Choices
      label={CHOICES[name].label}
      choices={choices}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

function CountField({
  form,
  name,
  fixed,
}: {
  form: DraftForm;
  name: keyof typeof COUNTS;
  fixed: boolean;
}): ReactNode {
  const { value, onChange } = useController({ control: form.control, name }).field;
  const { label, most } = COUNTS[name];
  return (
    <Stack row>
      <Text variant="row" style={{ flex: 1 }}>
        {label}
      </Text>
      <IconButton
        icon={Minus}
        label={`Fewer ${label.toLowerCase()}`}
        disabled={fixed || value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="section" centred aria-live="polite" style={{ minWidth: 28 }}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={`More ${label.toLowerCase()}`}
        disabled={fixed || value >= most}
        onPress={() => onChange(value + 1)}
      />
    </Stack>
  );
}

interface Props {
  form: DraftForm;
  cover: Upload;
  daysFixed: boolean;
}

export function DetailsFields({ form, cover, daysFixed }: Props): ReactNode {
  const { control, setValue } = form;
  const coverUrl = useWatch({ control, name: 'coverUrl' });
  return (
    <>
      <Card gap="gutter">
        <FormField control={control} name="title" label="Title" />
        <FormField
          control={control}
          name="description"
          label="Description"
          multiline
          placeholder="Who it is for, what a week looks like and how it progresses"
        />
        <ChoiceField form={form} name="level" />
        <ChoiceField form={form} name="goal" />
        <ChoiceField form={form} name="location" />
        <MediaField
          noun="cover"
          upload={cover}
          url={coverUrl}
          onRemove={() => setValue('coverUrl', null)}
        />
      </Card>
      <Card>
        <CountField form={form} name="weeks" fixed={daysFixed} />
        <CountField form={form} name="daysPerWeek" fixed={daysFixed} />
        {daysFixed && (
          <Notice
            accent="primary"
            message="This program has been followed, so its size is fixed. You can still change every day."
          />
        )}
      </Card>
    </>
  );
}
