import type { Equipment } from '@gym/domain/contracts/exercises';
import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Stack } from '@/components/ui/Stack';
import { EQUIPMENT_LABELS } from '@/constants/labels';
import { space } from '@/constants/theme';

interface Props {
  offered: readonly Equipment[];
  /** Empty is "no equipment"; `undefined` is no answer. */
  owned: Equipment[] | undefined;
  onChange: (owned: Equipment[] | undefined) => void;
}

export function EquipmentChips({ offered, owned, onChange }: Props): ReactNode {
  const ownsNothing = owned?.length === 0;

  function toggle(piece: Equipment): void {
    const others = owned?.filter((other) => other !== piece) ?? [];
    if (!owned?.includes(piece)) onChange([...others, piece]);
    else onChange(others.length > 0 ? others : undefined);
  }

  return (
    <Stack
      row
      wrap
      gap={0}
      role="group"
      aria-label="Equipment I have"
      style={{ columnGap: space.sm }}
    >
      <Chip
        label="No equipment"
        selected={ownsNothing}
        onPress={() => onChange(ownsNothing ? undefined : [])}
      />
      {offered.map((piece) => (
        <Chip
          key={piece}
          label={EQUIPMENT_LABELS[piece]}
          selected={owned?.includes(piece) ?? false}
          onPress={() => toggle(piece)}
        />
      ))}
    </Stack>
  );
}
