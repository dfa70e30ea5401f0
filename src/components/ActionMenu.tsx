import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '@/styles';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { ListRow, Rows } from './ListRow';
import { Sheet } from './Sheet';
import { toast } from './toast';

export type MenuAction = {
  label: string;
  detail?: string;
  icon: IconName;
  destructive?: boolean;
  onPress: () => unknown;
};

type Props = { title: string; actions: MenuAction[]; label?: string; color?: string };

/** The three-dot button and the less common actions behind it. */
export function ActionMenu({ title, actions, label, color }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  function choose(action: MenuAction): void {
    setOpen(false);
    Promise.resolve(action.onPress()).catch(toast.failed);
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={label ?? t('moreActions')}
        color={color}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)} width={400}>
          <Rows>
            {actions.map((action) => (
              <ListRow
                key={action.label}
                title={action.label}
                subtitle={action.detail}
                color={action.destructive ? colors.danger : undefined}
                leading={<IconTile icon={action.icon} tone={action.destructive ? 'severe' : 'brand'} />}
                trailing={null}
                onPress={() => choose(action)}
              />
            ))}
          </Rows>
        </Sheet>
      )}
    </>
  );
}
