import * as z from 'zod';
import { applyChanges, defineCommand } from '../commands/command';
import { refuse } from '../refusals/refusal';
import { idField } from '../validation/fields';
import { LANGUAGES } from './user';

export const setLanguage = defineCommand({
  version: 1,
  operation: 'update',
  schema: z.object({ userId: idField, language: z.enum(LANGUAGES) }),
  listSubjects: ({ userId }) => [{ type: 'user', id: userId }],
  run({ actor, records }, { userId, language }) {
    const user = records.find('user', userId);
    if (user?.id !== actor.id) return refuse('not_permitted');
    return applyChanges({ user: [{ ...user, language }] });
  },
});
