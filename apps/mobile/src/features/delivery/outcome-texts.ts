import type { OutcomeKind } from '@courier/domain/delivery/outcome-fields';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export const OUTCOME_TEXTS: Record<OutcomeKind, Record<'title' | 'saved', MessageDescriptor>> = {
  delivered: { title: msg`Deliver parcel`, saved: msg`Delivery saved` },
  counter: { title: msg`Collected at counter`, saved: msg`Delivery saved` },
  failed: { title: msg`Failed attempt`, saved: msg`Failed attempt saved` },
  returned: { title: msg`Return to sender`, saved: msg`Return saved` },
};
