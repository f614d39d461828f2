import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

/** The first paragraph says who it is for. The rest waits, so that the plan stays near the top. */
export function Description({ text }: { text: string }): ReactNode {
  const [open, setOpen] = useState(false);
  const paragraphs = text.split(/\n\s*\n/).filter((paragraph) => paragraph.trim());
  if (paragraphs.length === 0) return null;
  return (
    <Stack>
      {paragraphs.slice(0, open ? undefined : 1).map((paragraph, index) => (
        <Text key={index} tone="soft">
          {paragraph}
        </Text>
      ))}
      {paragraphs.length > 1 && (
        <Button
          kind="link"
          label={open ? 'Show less' : 'Read more'}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={{ alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -space.gap }}
        />
      )}
    </Stack>
  );
}
