import type { ReactNode } from 'react';
import type { Trial } from '@domain/trials/trial';
import { IconTile } from '@/components/IconTile';
import { useProduct } from '../../catalogue/catalogue.api';
import { ProductImage } from '../../catalogue/components/ProductImage';

export function TrialPicture({ trial, size }: { trial: Trial; size: number }): ReactNode {
  const product = useProduct(trial.productId).data;
  if (product) return <ProductImage product={product} size={size} />;
  return (
    <IconTile icon={trial.kind === 'trial' ? 'truck-outline' : 'wrench-outline'} size={size} tone="brand" />
  );
}
