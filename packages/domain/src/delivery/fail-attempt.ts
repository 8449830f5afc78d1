import * as z from 'zod';
import { defineCommand } from '../commands/command';
import { FAIL_REASONS, type FailReason } from '../status/status-event';
import { withCode } from '../validation/field-errors';
import { optionalTextField } from '../validation/fields';
import { OUTCOME_DEFINITION, outcomeSchema, runOutcome } from './outcome';

const failureShape = {
  failReason: z.enum(FAIL_REASONS, withCode('required')),
  note: optionalTextField,
};

const requireNoteForOther = z.refine<{ failReason: FailReason; note: string }>(
  ({ failReason, note }) => failReason !== 'other' || note !== '',
  { path: ['note'], ...withCode('required') },
);

export const failureSchema = z.object(failureShape).check(requireNoteForOther);

export const failAttempt = defineCommand({
  ...OUTCOME_DEFINITION,
  version: 1,
  schema: outcomeSchema.extend(failureShape).check(requireNoteForOther),
  run: (context, input) =>
    runOutcome(context, input, { status: 'failed_attempt', failReason: input.failReason }),
});
