import type { Branch } from '@courier/domain/branches/branch';
import type { City } from '@courier/domain/cities/cities';
import { matchCities, suggestCities } from '@courier/domain/cities/city-matching';
import type { User } from '@courier/domain/users/user';
import { findRecord, selectRecords } from '../records/read-records';
import type { ServerContext } from '../server-context';
import { OperatorError } from '../startup/operator-error';

export async function resolveBranch({ database }: ServerContext, code: string): Promise<Branch> {
  const branches = await selectRecords(database, 'branch');
  const branch = branches.find((candidate) => candidate.code === code.trim().toUpperCase());
  if (branch) return branch;
  const codes = branches.map((candidate) => candidate.code).sort();
  const hint = codes.length > 0 ? `The codes are ${codes.join(', ')}.` : 'Run add-branch first.';
  throw new OperatorError(`No branch has the code "${code}". ${hint}`);
}

export async function resolveUser({ database }: ServerContext, email: string): Promise<User> {
  const user = await findRecord(database, 'user', 'authSubject', email.trim().toLowerCase());
  if (!user) throw new OperatorError(`No user has the email "${email}".`);
  return user;
}

function formatCityNames(cities: City[]): string {
  return cities.map(({ name }) => `"${name}"`).join(' or ');
}

/** Returns the official name of the one city that `text` names. */
export function resolveCityName(text: string): string {
  const cities = matchCities(text);
  if (cities.length > 1) {
    throw new OperatorError(`The city "${text}" is ambiguous. Use ${formatCityNames(cities)}.`);
  }
  if (cities[0]) return cities[0].name;
  const suggestions = suggestCities(text);
  const hint = suggestions.length > 0 ? ` Did you mean ${formatCityNames(suggestions)}?` : '';
  throw new OperatorError(`No kota or kabupaten is named "${text}".${hint}`);
}
