import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { CatalogueScreen } from '@/components/catalogue/CatalogueScreen';
import { Button } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Headers';

export default function Programs(): ReactNode {
  const homeTraining = (
    <Button
      compact
      kind="secondary"
      icon={House}
      label="Home training"
      onPress={() => router.push('/home-training')}
    />
  );
  return (
    <CatalogueScreen
      shelf="all"
      title={<TabHeader eyebrow="Catalogue" title="Programs" action={homeTraining} />}
    />
  );
}
