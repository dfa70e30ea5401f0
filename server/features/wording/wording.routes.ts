import * as z from 'zod';
import { TOOLS } from '@domain/assessments/instrument';
import {
  instrumentWordingSchema,
  standardTool,
  unknownWordingKeys,
  wordingSchema,
} from '@domain/assessments/wording-schema';
import { inTransaction } from '@server/db/database';
import type { Api } from '@server/lib/feature';
import { invalid } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { logChange } from '../audit/audit.queries';
import { readWording, saveWording } from './wording.queries';

const response = { 200: wordingSchema };

export function wordingRoutes(api: Api, { db }: Services): void {
  api.get('/wording', { config: { access: 'user' }, schema: { response } }, () => readWording(db));

  api.put(
    '/admin/wording/:tool',
    {
      config: { access: 'admin' },
      schema: { params: z.object({ tool: standardTool }), body: instrumentWordingSchema, response },
    },
    ({ user, params: { tool }, body }) => {
      const unknown = unknownWordingKeys(tool, body);
      if (unknown.length > 0) {
        const message = `${TOOLS[tool]} has no such item or option.`;
        throw invalid(Object.fromEntries(unknown.map((path) => [path, message])));
      }
      return inTransaction(db, async (tx) => {
        await saveWording(tx, tool, body);
        await logChange(tx, {
          adminId: user.id,
          action: 'Changed an instrument’s wording',
          subject: TOOLS[tool],
        });
        return readWording(tx);
      });
    },
  );
}
