import { ROLES, type Role } from '@courier/domain/users/user';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren, ReactNode } from 'react';
import { ROLE_LABELS } from '../../i18n/labels';
import { Card } from '../../ui/card';
import { ChoiceField } from '../../ui/form/choice-field';
import { TextField } from '../../ui/form/text-field';
import type { IconName } from '../../ui/icon';

export const ROLE_ICONS: Record<Role, IconName> = {
  agent: 'storefront-outline',
  courier: 'moped',
  supervisor: 'shield-account-outline',
};

const ROLE_DESCRIPTIONS: Record<Role, MessageDescriptor> = {
  agent: msg`Works the counter and builds manifests`,
  courier: msg`Picks up and delivers parcels`,
  supervisor: msg`An agent who also manages tariffs and users`,
};

/** The fields of `userFieldsSchema`. `children` follow the email field. */
export function UserFields({ children }: PropsWithChildren): ReactNode {
  const { t } = useLingui();
  const roleChoices = ROLES.map((role) => ({
    value: role,
    label: t(ROLE_LABELS[role]),
    detail: t(ROLE_DESCRIPTIONS[role]),
  }));
  return (
    <>
      <Card title={t`Account`} icon="account-outline">
        <TextField name="name" label={t`Name`} kind="name" />
        <TextField name="phone" label={t`Phone`} kind="phone" />
        <TextField name="email" label={t`Email`} kind="email" hint={t`Used to sign in`} />
        {children}
      </Card>
      <Card title={t`Role`} icon="badge-account-horizontal-outline">
        <ChoiceField name="role" label={t`Role`} hidesLabel layout="list" choices={roleChoices} />
      </Card>
    </>
  );
}
