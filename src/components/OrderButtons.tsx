import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { colors } from '@/styles';

type Props = {
  name: string;
  place: number;
  count: number;
  onMove?: (to: number) => void;
  onRemove: () => unknown;
};

export function OrderButtons({ name, place, count, onMove, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="none">
      {onMove && count > 1 && (
        <>
          <IconButton
            icon="arrow-up"
            label={t('form.up', { name })}
            color={colors.quiet}
            disabled={place === 0}
            onPress={() => onMove(place - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('form.down', { name })}
            color={colors.quiet}
            disabled={place === count - 1}
            onPress={() => onMove(place + 1)}
          />
        </>
      )}
      <IconButton
        icon="trash-can-outline"
        label={t('form.remove', { name })}
        color={colors.quiet}
        onPress={onRemove}
      />
    </Row>
  );
}
