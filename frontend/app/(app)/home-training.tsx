import type { ReactNode } from 'react';
import { CatalogueScreen } from '@/components/catalogue/CatalogueScreen';
import { PageHeader } from '@/components/ui/Headers';

export default function HomeTraining(): ReactNode {
  return <CatalogueScreen shelf="home" title={<PageHeader title="Home training" />} />;
}
