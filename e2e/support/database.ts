import { createApiClient } from './api';

type Fields = Record<string, unknown>;

const api = createApiClient();

/** `Model.objects.filter(**filter).values()` for a label such as `accounts.User`. */
export async function findRows<Row = Fields>(
  modelLabel: string,
  filter: Fields,
): Promise<Row[]> {
  return (await api.post(`/e2e/find/${modelLabel}`, { filter })).data.rows;
}

/** `Model.objects.filter(**filter).update(**values)`. Throws when no row matches. */
export async function updateRows(
  modelLabel: string,
  filter: Fields,
  values: Fields,
): Promise<void> {
  const { data } = await api.post(`/e2e/update/${modelLabel}`, {
    filter,
    values,
  });
  if (data.rowCount === 0) {
    throw new Error(`No ${modelLabel} matches ${JSON.stringify(filter)}`);
  }
}
