import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { trialTitle } from '@domain/trials/terms';
import type { Trial } from '@domain/trials/trial';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow, Rows } from '@/components/ListRow';
import { useAppNavigation } from '@/lib/routes';
import { useRecord } from '@/lib/sync';
import { dial, writeTo } from '../../dealers/contact';
import { TrialPicture } from './TrialPicture';

/** The things that a request is about, and the ways to reach its other party. */
export function TrialLinks({ trial, answers }: { trial: Trial; answers: boolean }): ReactNode {
  const { t } = useTranslation('trials');
  const navigation = useAppNavigation();
  const client = useRecord('clients', trial.clientId).data;
  const { productId, dealerId, requester } = trial;
  const phone = answers ? trial.callbackPhone : trial.dealerPhone;
  return (
    <Card>
      <Rows>
        {productId !== null && (
          <ListRow
            title={trialTitle(trial)}
            subtitle={t('facts.product')}
            leading={<TrialPicture trial={trial} size={40} />}
            onPress={() => navigation.navigate('Product', { productId, clientId: client?.id })}
          />
        )}
        {client && (
          <ListRow
            title={client.displayName}
            subtitle={t('detail.onlyYou')}
            leading={<Avatar name={client.displayName} size={40} />}
            onPress={() => navigation.navigate('Clients', { clientId: client.id })}
          />
        )}
        {answers ? (
          <ListRow
            title={t('detail.email')}
            subtitle={requester.email}
            leading={<IconTile icon="email-outline" tone="brand" />}
            onPress={() => writeTo(requester.email)}
          />
        ) : (
          <ListRow
            title={trial.dealerName}
            subtitle={t('facts.dealer')}
            leading={<IconTile icon="storefront-outline" tone="brand" />}
            onPress={() => navigation.navigate('Dealer', { dealerId })}
          />
        )}
        {phone !== '' && (
          <ListRow
            title={t(answers ? 'detail.callBack' : 'detail.callDealer')}
            subtitle={phone}
            leading={<IconTile icon="phone-outline" tone="brand" />}
            onPress={() => dial(phone)}
          />
        )}
      </Rows>
    </Card>
  );
}
