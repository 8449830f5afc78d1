import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { ChoiceGroup, type Choice } from './choice-group';
import { NoMatchState } from './empty-state';
import { SearchBar } from './search-bar';
import { Sheet } from './sheet';
import { Text } from './text';

const MAX_SEARCH_RESULT_COUNT = 30;

export interface PickerSheetProps<Value extends string> {
  title: string;
  /** A function of the typed query makes the sheet searchable. */
  choices: readonly Choice<Value>[] | ((query: string) => readonly Choice<Value>[]);
  value?: Value | null;
  /** The caller unmounts the sheet. */
  onSelect: (value: Value) => unknown;
  onDismiss: () => void;
  searchLabel?: string;
  /** Shown when there are no choices and no query. */
  emptyMessage?: string;
}

export function PickerSheet<Value extends string>({
  title,
  choices,
  value = null,
  onSelect,
  onDismiss,
  searchLabel,
  emptyMessage,
}: PickerSheetProps<Value>): ReactNode {
  const { t } = useLingui();
  const [query, setQuery] = useState('');
  const isSearchable = typeof choices === 'function';
  const matches = isSearchable ? choices(query) : choices;
  const visibleChoices = isSearchable ? matches.slice(0, MAX_SEARCH_RESULT_COUNT) : matches;
  const searchBar = isSearchable && (
    <SearchBar label={searchLabel ?? t`Search`} value={query} onChangeText={setQuery} autoFocus />
  );
  const emptyState = query ? (
    <NoMatchState />
  ) : (
    <Text variant="detail">{emptyMessage ?? t`There is nothing to choose from yet.`}</Text>
  );

  return (
    <Sheet title={title} onDismiss={onDismiss} toolbar={searchBar}>
      {matches.length === 0 ? (
        emptyState
      ) : (
        <ChoiceGroup
          label={title}
          layout="list"
          choices={visibleChoices}
          value={value}
          onChange={onSelect}
        />
      )}
      {matches.length > visibleChoices.length && (
        <Text variant="detail">{t`Type a few letters to find more.`}</Text>
      )}
    </Sheet>
  );
}
