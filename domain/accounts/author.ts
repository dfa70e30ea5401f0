import { PROFESSIONS } from '../terms';
import { joinDetails } from '../text';
import type { User } from './user';

export type Author = Pick<User, 'name' | 'profession' | 'registrationNo'>;

export const credentials = ({ profession, registrationNo }: Author): string =>
  joinDetails(profession && PROFESSIONS[profession], registrationNo && `Registration ${registrationNo}`);
