import * as z from 'zod';
import { applyChanges, defineCommand } from '../commands/command';
import { checkNewNumber, documentNumberField } from '../numbers/new-number';
import { checkPermission } from '../permissions/permissions';
import { queryByField, queryByIds } from '../records/record-query';
import { refuse } from '../refusals/refusal';
import { checkBranchMember } from '../users/branch-member';
import { withCode } from '../validation/field-errors';
import { idField, optionalTextField, withFallback } from '../validation/fields';
import { MANIFEST_TYPES, type Manifest } from './manifest';
import { listManifestSubjects, manifestReferenceSchema } from './manifest-lookup';

export const manifestFieldsSchema = z
  .object({
    type: z.enum(MANIFEST_TYPES, withCode('required')),
    destinationBranchId: withFallback(idField, null),
    courierId: withFallback(idField, null),
    vehicleNote: optionalTextField,
  })
  .refine((fields) => fields.type !== 'outbound' || fields.destinationBranchId !== null, {
    path: ['destinationBranchId'],
    ...withCode('required'),
  })
  .refine((fields) => fields.type !== 'delivery_run' || fields.courierId !== null, {
    path: ['courierId'],
    ...withCode('required'),
  })
  .overwrite((fields) =>
    fields.type === 'outbound'
      ? { ...fields, courierId: null }
      : { ...fields, destinationBranchId: null },
  );

export const createManifest = defineCommand({
  version: 1,
  operation: 'create',
  schema: manifestReferenceSchema.extend({
    code: documentNumberField,
    fields: manifestFieldsSchema,
  }),
  listSubjects: listManifestSubjects,
  listReads: ({ actor }, { code, fields }) => [
    ...queryByIds('branch', [actor.branchId, fields.destinationBranchId]),
    ...queryByIds('user', [fields.courierId]),
    queryByField('manifest', 'code', code),
  ],
  run(context, { manifestId, code, fields }) {
    const { actor, records } = context;
    const manifest: Manifest = {
      id: manifestId,
      revision: 0,
      code,
      originBranchId: actor.branchId,
      ...fields,
      status: 'open',
      receiptCount: 0,
      pieceCount: 0,
      chargeableKg: 0,
      sheetPrinted: false,
      createdAt: context.at,
      departedAt: null,
      arrivedAt: null,
      deletedAt: null,
    };
    const refused =
      checkPermission(actor, 'buildManifest', manifest) ??
      checkNewNumber(context, 'manifest', code) ??
      (fields.courierId ? checkBranchMember(context, fields.courierId) : undefined);
    if (refused) return refused;
    if (records.find('manifest', manifestId)) return refuse('id_in_use');
    if (records.list('manifest', 'code', code).length > 0) return refuse('number_taken');
    if (fields.destinationBranchId && !records.find('branch', fields.destinationBranchId)) {
      return refuse('branch_not_found');
    }
    return applyChanges({ manifest: [manifest] });
  },
});
