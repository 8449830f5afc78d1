import * as z from 'zod';
import { revisionField } from '../records/record-fields';
import { TIME_ZONES } from '../time/branch-time';

export const branchSchema = z.object({
  id: z.string(),
  revision: revisionField,
  code: z.string(),
  name: z.string(),
  city: z.string(),
  timeZone: z.enum(TIME_ZONES),
});

export type Branch = z.infer<typeof branchSchema>;

export function getBranch(branches: readonly Branch[], branchId: string): Branch {
  const branch = branches.find(({ id }) => id === branchId);
  if (!branch) throw new Error(`Branch ${branchId} is not among the loaded branches.`);
  return branch;
}
