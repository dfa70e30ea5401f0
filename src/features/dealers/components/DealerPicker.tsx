import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dealer } from '@domain/dealers/dealer';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useLocator, type PlaceSearch } from '../locator.vm';
import { ContactButton } from './ContactButton';
import { DealerSummary } from './DealerSummary';
import { PostcodeSearch } from './PostcodeSearch';
import { NoDealers, SearchStatus } from './SearchStatus';

const AT_A_TIME = 12;

type Props = { chosenId?: string; onChoose: (dealer: Dealer) => void; onClose: () => void };

/** The directory, nearest first. A dealer that cannot read a request offers its phone number instead. */
export function DealerPicker({ chosenId, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation('dealers');
  const [asked, setAsked] = useState<PlaceSearch>({});
  const [shown, setShown] = useState(AT_A_TIME);
  const locator = useLocator(asked);
  const search = { locator, onSearch: (change: PlaceSearch) => setAsked({ ...asked, ...change }) };

  function choose(dealer: Dealer): void {
    onClose();
    onChoose(dealer);
  }

  return (
    <Sheet title={t('picker')} onClose={onClose} toolbar={<PostcodeSearch {...search} />}>
      <SearchStatus {...search} />
      {locator.entries.length === 0 && <NoDealers {...search} />}
      {locator.entries.slice(0, shown).map(({ dealer, heading }) => (
        <Fragment key={dealer.id}>
          {heading !== undefined && (
            <Text strong heading={3}>
              {heading}
            </Text>
          )}
          <Card
            selected={dealer.id === chosenId}
            onPress={dealer.takesRequests ? () => choose(dealer) : undefined}
          >
            <DealerSummary dealer={dealer} selected={dealer.id === chosenId} />
            {!dealer.takesRequests && <ContactButton compact variant="tonal" dealer={dealer} />}
          </Card>
        </Fragment>
      ))}
      {locator.entries.length > shown && (
        <Button variant="text" label={t('pickerMore')} onPress={() => setShown(shown + AT_A_TIME)} />
      )}
    </Sheet>
  );
}
