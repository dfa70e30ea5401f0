import type { ReactNode } from 'react';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { colors } from '@/styles';

type Props = {
  icon: IconName;
  title: string;
  subtitle?: string;
  destructive?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
};

export function SettingRow({ icon, destructive, ...row }: Props): ReactNode {
  return (
    <ListRow
      {...row}
      color={destructive ? colors.danger : undefined}
      leading={<IconTile icon={icon} tone={destructive ? 'severe' : 'brand'} />}
    />
  );
}
