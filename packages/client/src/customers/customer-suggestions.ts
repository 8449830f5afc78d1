// Customers are read from the receipts' search index, so there is no second table to keep current.
import { splitWords } from '@courier/domain/cities/name-words';
import { getCustomer, PARTIES, type Customer } from '@courier/domain/customers/customer';
import type { Receipt } from '@courier/domain/receipts/receipt';
import type { LiveQuery, SqlReader } from '../database/database';
import {
  getIndexedSuffix,
  listSpellings,
  matchAllTerms,
  matchAnyPhrase,
  splitSearchTerms,
} from '../receipts/search-expression';
import { selectRecords } from '../records/read-records';

const MAX_SUGGESTION_COUNT = 3;
const RECEIPTS_PER_PAGE = 25;
const MAX_PAGE_COUNT = 3;

function isDigits(term: string): boolean {
  return /^\d+$/.test(term);
}

/** Drops the `62` of a country code. The rest occurs in the phone whether or not it was one. */
function removeCountryCode(term: string): string {
  return term.replace(/^62(?=8\d\d)/, '');
}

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

/** `digits` must occur after the receipt number, which is the first line of `searchText`. */
function selectRecentReceipts(
  reader: SqlReader,
  expression: string,
  digits: string,
): Promise<Receipt[]> {
  return selectRecords(
    reader,
    'receipt',
    `join receiptSearch on receiptSearch.rowid = sortKey
      where receiptSearch match ? and receipts.searchText like ? and status <> 'cancelled'
      order by receiptSearch.rowid desc limit ?`,
    [expression, `%\n%${digits}%`, RECEIPTS_PER_PAGE],
  );
}

async function selectCustomers(reader: SqlReader, terms: string[]): Promise<Customer[]> {
  const storedTerms = terms.map(removeCountryCode);
  const digits = storedTerms.find(isDigits) ?? '';
  const termExpression = matchAllTerms(storedTerms);
  if (!termExpression) return [];

  // Someone who is typing a whole phone reaches another customer with the next digit.
  const pageCount = getIndexedSuffix(digits) === digits ? MAX_PAGE_COUNT : 1;
  let customers: Customer[] = [];
  let expression = termExpression;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const receipts = await selectRecentReceipts(reader, expression, digits);
    const matches = receipts
      .flatMap((receipt) => PARTIES.map((party) => getCustomer(receipt, party)))
      .filter((customer) => isMatch(customer, terms));
    customers = mergeDuplicates([...customers, ...matches]);
    const isLastPage = receipts.length < RECEIPTS_PER_PAGE || matches.length === 0;
    if (isLastPage || customers.length >= MAX_SUGGESTION_COUNT) break;
    // A frequent sender fills whole pages, so the next page leaves out the customers found.
    const foundPhones = customers.map(({ phone }) => `${getIndexedSuffix(phone)}\n`);
    expression = `(${termExpression}) NOT ${matchAnyPhrase(foundPhones)}`;
  }
  return customers.slice(0, MAX_SUGGESTION_COUNT);
}

/** Yields the most recent senders and recipients whose name or phone contains `typedText`. */
export function queryCustomerSuggestions(typedText: string): LiveQuery<Customer[]> {
  // The query watches no table, so that a sync does not reorder the list during a tap.
  return { tables: [], run: (reader) => selectCustomers(reader, splitSearchTerms(typedText)) };
}
