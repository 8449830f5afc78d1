import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from './list-row';

/** A row that opens another screen. */
export function LinkRow({
  href,
  ...rowProps
}: Omit<ListRowProps, 'onPress'> & { href: Href }): ReactNode {
  return <ListRow hasChevron {...rowProps} onPress={() => router.navigate(href)} />;
}
