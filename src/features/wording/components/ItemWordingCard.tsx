import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import type { Item } from '@domain/assessments/instrument';
import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { Grid } from '@/components/Grid';
import { Pill } from '@/components/Pill';
import { choicesOf, type WordingValues } from '../wording.vm';

type Props = { control: Control<WordingValues>; item: Item; place: number };

export function ItemWordingCard({ control, item, place }: Props): ReactNode {
  const { t } = useTranslation('assessments');
  const choices = choicesOf(item);
  return (
    <Card title={`${place + 1}. ${item.label}`}>
      {item.group !== undefined && <Pill tone="brand" label={item.group} />}
      <Grid min={280} most={2}>
        <TextField
          control={control}
          name={`items.${place}.label`}
          label={t('wording.label')}
          placeholder={item.label}
        />
        <TextField
          control={control}
          name={`items.${place}.prompt`}
          label={t('wording.prompt')}
          placeholder={item.prompt}
        />
      </Grid>
      {choices.length > 0 && <Divider bold />}
      {choices.map(({ key, label, detail, points }, option) => {
        const number = option + 1;
        const name =
          points === undefined
            ? t('wording.option', { number })
            : t('wording.scoredOption', { number, points: t('form.points', { count: points }) });
        return (
          <Grid key={key} min={280} most={2}>
            <TextField
              control={control}
              name={`items.${place}.options.${option}.label`}
              label={name}
              placeholder={label}
            />
            <TextField
              control={control}
              name={`items.${place}.options.${option}.detail`}
              label={t('wording.detail')}
              aria-label={t('wording.detailFor', { number })}
              placeholder={detail}
            />
          </Grid>
        );
      })}
    </Card>
  );
}
