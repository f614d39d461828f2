import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';

interface Props {
  /** What is stepped through, for the buttons' labels: "week". */
  unit: string;
  canGoBack?: boolean;
  canGoOn?: boolean;
  onStep: (by: -1 | 1) => void;
  children: ReactNode;
}

export function WeekStepper({
  unit,
  canGoBack = true,
  canGoOn = true,
  onStep,
  children,
}: Props): ReactNode {
  return (
    <Stack row gap="sm">
      <Stack grow gap={0} aria-live="polite">
        {children}
      </Stack>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        disabled={!canGoBack}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        disabled={!canGoOn}
        onPress={() => onStep(1)}
      />
    </Stack>
  );
}
