import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import type { Destination } from '@/components/destinations';
import { goTo, usePlace } from './navigator';
import { SCREENS } from './screens';

/** A real link on the web, so that it can be opened in a new tab. */
export function DestinationLink({ to, ...look }: TouchableProps & { to: Destination }): ReactNode {
  const { t } = useTranslation();
  const isCurrent = usePlace((place) => place.destination === to);
  const anchor = { href: `/${SCREENS.find(({ name }) => name === to)?.path.split('/')[0]}` };
  return (
    <Touchable
      {...look}
      {...anchor}
      role="link"
      aria-label={t(`nav.${to}`)}
      aria-current={isCurrent ? 'page' : undefined}
      onPress={(event) => {
        const { metaKey, ctrlKey } = event as { metaKey?: boolean; ctrlKey?: boolean };
        if (metaKey || ctrlKey) return;
        event.preventDefault();
        goTo(to);
      }}
    />
  );
}
