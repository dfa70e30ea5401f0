import type { Member, Profile } from '@domain/accounts/user';

/** The profile as it stands. Without a business number, saving it leaves a dealer application alone. */
export const ownProfile = ({ name, profession, region, registrationNo }: Member): Profile => ({
  name,
  profession,
  region,
  registrationNo,
});
