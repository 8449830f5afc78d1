import type { ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { IconButton } from '../../../ui/icon-button';
import { Grid } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import type { DetailAction } from './detail-action';

interface ActionListProps {
  actions: DetailAction[];
}

export function HeaderActions({ actions }: ActionListProps): ReactNode {
  return actions.map(({ label, icon, onPress }) => (
    <IconButton key={label} label={label} icon={icon} onPress={onPress} />
  ));
}

export function BodyActions({ actions }: ActionListProps): ReactNode {
  if (actions.length === 0) return null;
  return (
    <ListCard>
      {actions.map(({ label, icon, onPress }) => (
        <ListRow key={label} title={label} icon={icon} hasChevron onPress={onPress} />
      ))}
    </ListCard>
  );
}

/** The main button has no key, so its double-tap lock outlasts the change to the next action. */
export function FooterActions({ actions: [mainAction, secondAction] }: ActionListProps): ReactNode {
  return (
    <Grid>
      {secondAction && <Button {...secondAction} icon={undefined} variant="outlined" />}
      {mainAction && <Button {...mainAction} icon={secondAction ? undefined : mainAction.icon} />}
    </Grid>
  );
}
