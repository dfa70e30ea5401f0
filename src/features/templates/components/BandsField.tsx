import type { ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { customInstrument } from '@domain/assessments/instruments/custom';
import { bandScale } from '@domain/assessments/scale';
import type { Template } from '@domain/assessments/template';
import { evenBands, totalsOf, usablePart } from '@domain/assessments/template-rules';
import { TEMPLATE_LIMITS } from '@domain/records/template';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { SwitchField } from '@/components/form/ToggleField';
import type { Form } from '@/components/form/use-zod-form';
import { Grid } from '@/components/Grid';
import { IconButton } from '@/components/IconButton';
import { Section } from '@/components/Section';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, space } from '@/styles';
import { BandScale } from '@/ui-kit/BandScale';
import { useTemplateSoFar } from '../builder.vm';

function Coverage({ control }: { control: Control<Template> }): ReactNode {
  const { t } = useTranslation('templates');
  const template = useTemplateSoFar(control);
  const totals = totalsOf(template.items);
  const scale = bandScale(customInstrument(template));
  return (
    <>
      <Text quiet>{t('bands.totals', totals)}</Text>
      {scale && <BandScale {...scale} />}
    </>
  );
}

export function BandsField({ form }: { form: Form<Template> }): ReactNode {
  const { t } = useTranslation(['templates', 'common']);
  const { control, getValues } = form;
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'bands' });

  function spread(bands: { label: string }[]): void {
    const ranges = evenBands(totalsOf(usablePart(getValues()).items), bands.length);
    replace(ranges.map((range, place) => ({ ...range, label: bands[place]?.label ?? '' })));
  }

  /** Bands that are still evenly spread make room. Once the user has set an edge, none is moved. */
  function add(): void {
    const bands = getValues('bands');
    const totals = totalsOf(usablePart(getValues()).items);
    const even = evenBands(totals, bands.length).every(
      ({ min, max }, place) => bands[place]?.min === min && bands[place].max === max,
    );
    if (even) return spread([...bands, { label: '' }]);
    const min = Math.max(totals.min - 1, ...bands.map(({ max }) => max).filter(Number.isInteger)) + 1;
    append({ label: '', min, max: Math.max(min, totals.max) });
  }

  return (
    <Section title={t('bands.title')}>
      <Card>
        <Coverage control={control} />
        {fields.map(({ id }, place) => {
          const name = t('bands.name', { number: place + 1 });
          return (
            <View key={id} role="group" aria-label={name} style={styles.band}>
              <Grid min={260} most={2}>
                <TextField control={control} name={`bands.${place}.label`} label={t('bands.label')} />
                <Row gap="sm" align="flex-start">
                  <Column fill>
                    <NumberField control={control} name={`bands.${place}.min`} label={t('bands.from')} />
                  </Column>
                  <Column fill>
                    <NumberField control={control} name={`bands.${place}.max`} label={t('bands.to')} />
                  </Column>
                  <View style={styles.remove}>
                    <IconButton
                      icon="close"
                      color={colors.quiet}
                      label={t('common:form.remove', { name })}
                      onPress={() => remove(place)}
                    />
                  </View>
                </Row>
              </Grid>
            </View>
          );
        })}
        <Row wrap justify="space-between">
          {fields.length < TEMPLATE_LIMITS.bands && (
            <Button compact variant="tonal" icon="plus" label={t('bands.add')} onPress={add} />
          )}
          {fields.length > 0 && (
            <Button variant="text" label={t('bands.spread')} onPress={() => spread(getValues('bands'))} />
          )}
        </Row>
        <SwitchField
          control={control}
          name="higherIsBetter"
          label={t('bands.higherIsBetter')}
          hint={t('bands.higherIsBetterHint')}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  band: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.hairline },
  remove: { paddingTop: 30, marginHorizontal: -8 },
});
