import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '@domain/dates';
import { FUNDERS, NEEDS_TAGS, SEXES } from '@domain/terms';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Facts } from '@/components/Facts';
import { Grid } from '@/components/Grid';
import { Pill } from '@/components/Pill';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/lib/routes';
import type { Client } from '../client-list.vm';

function Entry({
  label,
  text,
  tags = [],
}: {
  label: string;
  text?: string | null;
  tags?: string[];
}): ReactNode {
  const { t } = useTranslation('clients');
  return (
    <Column gap="xs">
      <Text variant="caption" strong quiet>
        {label}
      </Text>
      {tags.length > 0 ? (
        <Row wrap gap="sm">
          {[...new Set(tags)].map((tag) => (
            <Pill key={tag} label={tag} tone="brand" />
          ))}
        </Row>
      ) : (
        <Text selectable quiet={!text}>
          {text || t('fields.notRecorded')}
        </Text>
      )}
    </Column>
  );
}

export function ClientProfile({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation(['clients', 'common']);
  const navigation = useAppNavigation();
  const edit = (
    <Button
      variant="text"
      icon="pencil-outline"
      label={t('common:edit')}
      onPress={() => navigation.navigate('EditClient', { clientId: client.id })}
    />
  );
  return (
    <Grid min={330} most={2}>
      <Card title={t('fields.about')} action={edit}>
        <Facts
          facts={[
            [t('fields.displayName'), client.displayName],
            [t('fields.dob'), formatDay(client.dob)],
            [t('fields.sex'), client.sex && SEXES[client.sex]],
            [t('fields.identifier'), client.identifier],
            [t('fields.funder'), client.funder && FUNDERS[client.funder]],
            [t('fields.funderRef'), client.funderRef],
            [t('fields.added'), formatDay(client.createdAt)],
          ]}
        />
      </Card>
      <Card title={t('fields.health')} gap="lg">
        <Entry label={t('fields.conditions')} tags={client.conditions} />
        <Entry label={t('fields.disabilityInfo')} text={client.disabilityInfo} />
        <Entry label={t('fields.goals')} text={client.goals} />
        <Entry label={t('fields.needsTags')} tags={client.needsTags.map((tag) => NEEDS_TAGS[tag])} />
      </Card>
    </Grid>
  );
}
