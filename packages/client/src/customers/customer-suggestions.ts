// Customers are read from the receipts' search index, so there is no second table to keep current.
import { splitWords } from '@courier/domain/cities/name-words';
import { getCustomer, PARTIES, type Customer } from '@courier/domain/customers/customer';
import type { LiveQuery, SqlReader } from '../database/database';
import {
  listSpellings,
  matchAllTerms,
  matchAnyPhrase,
  splitSearchTerms,
} from '../receipts/search-expression';
import { selectRecords } from '../records/read-records';

const MAX_SUGGESTION_COUNT = 3;
const RECEIPTS_PER_PAGE = 25;
const MAX_PAGE_COUNT = 3;

function isMatch({ name, phone }: Customer, terms: string[]): boolean {
  const text = `${splitWords(name).join(' ')} ${phone}`;
  return terms
    .flatMap(splitWords)
    .every((term) => listSpellings(term).some((spelling) => text.includes(spelling)));
}

/** Keeps the first of each phone and address, unless only a later one has a city. */
function mergeDuplicates(customers: Customer[]): Customer[] {
  const customersByKey = new Map<string, Customer>();
  for (const customer of customers) {
    const key = [customer.phone, ...splitWords(customer.address)].join();
    const kept = customersByKey.get(key);
    if (!kept || (!kept.city && customer.city)) customersByKey.set(key, customer);
  }
  return [...customersByKey.values()];
}

async function selectRecentCustomers(reader: SqlReader, expression: string): Promise<Customer[]> {
  const receipts = await selectRecords(
    reader,
    'receipt',
    `join receiptSearch on receiptSearch.rowid = sortKey
      where receiptSearch match ? and status <> 'cancelled' order by receiptSearch.rowid desc limit ?`,
    [expression, RECEIPTS_PER_PAGE],
  );
  return receipts.flatMap((receipt) => PARTIES.map((party) => getCustomer(receipt, party)));
}

/** Yields the most recent senders and recipients whose name or phone contains `typedText`. */
export function queryCustomerSuggestions(typedText: string): LiveQuery<Customer[]> {
  const terms = splitSearchTerms(typedText);
  const termExpression = matchAllTerms(terms);
  return {
    // The list is read once for each text, so that a sync does not reorder it under a finger.
    tables: [],
    async run(reader): Promise<Customer[]> {
      if (!termExpression) return [];
      let customers: Customer[] = [];
      let expression = termExpression;
      for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
        const page = await selectRecentCustomers(reader, expression);
        const matches = page.filter((customer) => isMatch(customer, terms));
        customers = mergeDuplicates([...customers, ...matches]);
        const isLastPage = page.length < RECEIPTS_PER_PAGE * PARTIES.length;
        if (isLastPage || matches.length === 0 || customers.length >= MAX_SUGGESTION_COUNT) break;
        // A frequent sender fills whole pages, so the next page leaves out the customers found.
        expression = `(${termExpression}) NOT ${matchAnyPhrase(customers.map(({ phone }) => phone))}`;
      }
      return customers.slice(0, MAX_SUGGESTION_COUNT);
    },
  };
}
