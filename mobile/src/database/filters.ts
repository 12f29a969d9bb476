import type { SqlValue } from '../device';

export interface SqlFilter {
  condition: string;
  parameters: SqlValue[];
}

/** Joins the conditions whose value is neither absent nor empty. Each key has one placeholder. */
export function buildFilter(
  valuesByCondition: Record<string, string | null | undefined>,
): SqlFilter {
  const entries = Object.entries(valuesByCondition).filter((entry): entry is [string, string] =>
    Boolean(entry[1]),
  );
  return {
    condition: entries.map(([condition]) => condition).join(' AND ') || 'TRUE',
    parameters: entries.map(([, value]) => value),
  };
}

export interface PageRequest {
  limit: number;
  offset?: number;
}
