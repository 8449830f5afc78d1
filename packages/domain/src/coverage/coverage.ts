import * as z from 'zod';
import { revisionField } from '../records/record-fields';

export const coverageSchema = z.object({
  /** The city's official name. */
  id: z.string(),
  revision: revisionField,
  /** The delivering branch. Null after that branch removed the city. */
  branchId: z.string().nullable(),
});
