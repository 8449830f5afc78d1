import type { AccountContext } from '../session/account-context';

/** A full page must fit through a weak signal. */
const PAGE_TIMEOUT_MS = 180_000;

/** Resolves to undefined when the request fails. */
export async function fetchPage<Page>(
  { api }: AccountContext,
  path: string,
): Promise<Page | undefined> {
  const result = await api.request<Page>({ method: 'GET', path, timeoutMs: PAGE_TIMEOUT_MS });
  return result.ok ? result.body : undefined;
}
