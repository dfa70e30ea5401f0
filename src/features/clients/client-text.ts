import { ageOn, formatDay, type Day } from '@domain/dates';
import type { ClientBody } from '@domain/records/client';
import { i18n } from '@/i18n';
import { joinDetails } from '@domain/text';

/** "78 years · born 4 Mar 1948 · ID 20417" */
export const identityLine = ({ dob, identifier }: ClientBody, today: Day): string =>
  joinDetails(
    i18n.t('clients:age', { count: ageOn(dob, today) }),
    i18n.t('clients:born', { day: formatDay(dob) }),
    identifier && i18n.t('clients:id', { identifier }),
  );
