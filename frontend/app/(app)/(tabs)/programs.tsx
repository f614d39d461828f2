import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { CatalogueScreen } from '@/components/catalogue/CatalogueScreen';
import { Button, IconButton } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Headers';
import { useRoomFor } from '@/hooks/useRoomFor';

const HOME_TRAINING = {
  icon: House,
  label: 'Home training',
  onPress: () => router.push('/home-training'),
};

export default function Programs(): ReactNode {
  const homeTraining = useRoomFor(350) ? (
    <Button compact kind="secondary" {...HOME_TRAINING} />
  ) : (
    <IconButton {...HOME_TRAINING} />
  );
  return (
    <CatalogueScreen
      shelf="all"
      title={<TabHeader eyebrow="Catalogue" title="Programs" action={homeTraining} />}
    />
  );
}
