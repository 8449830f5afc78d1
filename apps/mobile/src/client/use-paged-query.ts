import type { LiveQuery } from '@courier/client/database/database';
import isDeepEqual from 'fast-deep-equal/es6';
import { useState } from 'react';
import { useLiveQuery } from './use-live-query';

const PAGE_SIZE = 30;

/** Selects at most `limit` items that follow `lastItem`, or the first ones when it is undefined. */
type PageQuery<Item> = (lastItem: Item | undefined, limit: number) => LiveQuery<Item[]>;

interface PagedResult<Item> {
  items: Item[] | undefined;
  loadNextPage: () => void;
}

function queryPages<Item>(queryPage: PageQuery<Item>, pageCount: number): LiveQuery<Item[]> {
  return {
    tables: queryPage(undefined, PAGE_SIZE).tables,
    async run(reader) {
      const items: Item[] = [];
      for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
        const page = await queryPage(items.at(-1), PAGE_SIZE).run(reader);
        items.push(...page);
        if (page.length < PAGE_SIZE) break;
      }
      return items;
    },
  };
}

/** A live list that grows by one page at a time, and returns to one page when `filter` changes. */
export function usePagedQuery<Item>(
  queryPage: PageQuery<Item>,
  filter?: unknown,
): PagedResult<Item> {
  const [paging, setPaging] = useState({ filter, pageCount: 1 });
  const pageCount = isDeepEqual(paging.filter, filter) ? paging.pageCount : 1;
  const items = useLiveQuery(queryPages(queryPage, pageCount));

  function loadNextPage(): void {
    const areAllPagesFull = items !== undefined && items.length >= pageCount * PAGE_SIZE;
    if (areAllPagesFull) setPaging({ filter, pageCount: pageCount + 1 });
  }

  return { items, loadNextPage };
}
