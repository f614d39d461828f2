import { HOME_EQUIPMENT, type Equipment } from '@gym/domain/contracts/exercises';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { EquipmentChips } from '@/components/catalogue/EquipmentChips';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';

/** For a home that none of the one-tap answers describes. */
export function OtherEquipment({
  onChosen,
}: {
  onChosen: (owned: Equipment[]) => void;
}): ReactNode {
  const [open, setOpen] = useState(false);
  const [owned, setOwned] = useState<Equipment[]>();
  return (
    <>
      <Row
        icon={ListChecks}
        title="At home with more"
        detail="Tick everything that you have"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title="Equipment I have"
          onClose={() => setOpen(false)}
          footer={
            <Button label="Continue" disabled={!owned} onPress={() => onChosen(owned ?? [])} />
          }
        >
          <EquipmentChips offered={HOME_EQUIPMENT} owned={owned} onChange={setOwned} />
        </Sheet>
      )}
    </>
  );
}
