import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useSize } from '@/lib/layout';
import { colors } from '@/styles';

type Props = { icon: IconName; label: string; name?: string; onPress: () => unknown };

/** A labelled button beside the title, or its icon alone where a phone has no room. */
export function HeaderAction({ label, name = label, ...action }: Props): ReactNode {
  return useSize() === 'phone' ? (
    <IconButton {...action} label={name} color={colors.teal} />
  ) : (
    <Button {...action} compact variant="outline" label={label} name={name} />
  );
}
