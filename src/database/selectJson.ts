import type { SqlConnection, SqlValue } from '../services/services';

/**
 * Runs a query that yields one JSON value in a column named `json`. For thousands of rows, parsing
 * one string costs the JS thread far less than receiving each row from the native module.
 */
export async function selectJson<Value>(
  sql: SqlConnection,
  query: string,
  parameters: SqlValue[] = [],
): Promise<Value> {
  const [row] = await sql.getAllAsync<{ json: string }>(query, parameters);
  if (!row) throw new Error(`Expected one row from the query: ${query}`);
  return JSON.parse(row.json) as Value;
}
