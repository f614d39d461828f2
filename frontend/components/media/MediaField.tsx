import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Picture } from '@/components/ui/Picture';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import type { Upload as UploadState } from '@/queries/uploads';

interface Props {
  /** In lower case, as in "Add a cover". */
  noun: string;
  /** From `useUpload`, which the form keeps so that it can wait for it. */
  upload: UploadState;
  url: string | null | undefined;
  onRemove: () => void;
  /** In place of the picture, for a video. */
  preview?: ReactNode;
}

export function MediaField({ noun, upload, url, onRemove, preview }: Props): ReactNode {
  const { percent, problem, start, cancel } = upload;
  if (percent !== undefined) {
    return (
      <Stack gap="xs">
        <Stack row justify="space-between">
          <Text variant="label">{`Uploading: ${Math.round(percent)}%`}</Text>
          <Button kind="link" label="Cancel upload" onPress={cancel} />
        </Stack>
        <ProgressBar label="Upload" percent={percent} />
      </Stack>
    );
  }
  return (
    <Stack gap="sm">
      {!!url &&
        (preview ?? (
          <Picture url={url} description={`The chosen ${noun}`} style={styles.picture} />
        ))}
      <Stack row wrap>
        <Button
          compact
          kind="secondary"
          icon={Upload}
          label={url ? `Change ${noun}` : `Add a ${noun}`}
          onPress={start}
        />
        {!!url && <Button compact kind="danger" label={`Remove ${noun}`} onPress={onRemove} />}
      </Stack>
      <Notice message={problem} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 16 / 9, borderRadius: radius.control },
});
