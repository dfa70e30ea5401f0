import type { ReactNode } from 'react';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { colors } from '@/styles';
import type { Signpost } from '../pages.vm';

type Props = Signpost & { trailing?: ReactNode; onPress?: () => void };

export function SettingRow({ icon, destructive, ...row }: Props): ReactNode {
  return (
    <ListRow
      {...row}
      color={destructive ? colors.danger : undefined}
      leading={<IconTile icon={icon} tone={destructive ? 'severe' : 'brand'} />}
    />
  );
}
