import { preferencesSchema, profileSchema, userSchema } from '@domain/accounts/user';
import type { Api } from '@server/lib/feature';
import type { Services } from '@server/lib/services';
import { saveProfile, toUser, updateUser } from './me.queries';

const response = { 200: userSchema };

export function meRoutes(api: Api, { db, now }: Services): void {
  api.get('/me', { config: { access: 'account' }, schema: { response } }, ({ user }) => toUser(user));

  api.put(
    '/me',
    { config: { access: 'user' }, schema: { body: profileSchema, response } },
    async ({ user, body }) => toUser(await saveProfile(db, user.id, body, now())),
  );

  api.patch(
    '/me',
    { config: { access: 'user' }, schema: { body: preferencesSchema, response } },
    async ({ user, body }) => toUser(await updateUser(db, user.id, body)),
  );
}
