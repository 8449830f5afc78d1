import { addNote } from './add-note';
import { markParcel } from './mark-parcel';
import { recordFollowUp } from './record-follow-up';
import { reinstateParcel } from './reinstate-parcel';
import { voidOutcome } from './void-outcome';

export const REMARK_COMMANDS = {
  'remark.addNote': addNote,
  'remark.markParcel': markParcel,
  'remark.reinstateParcel': reinstateParcel,
  'remark.recordFollowUp': recordFollowUp,
  'remark.voidOutcome': voidOutcome,
};
