import type { SqlExecutor } from '../database/sql-executor';

export const PAGE_SIZE = 25;

export interface Page<Row> {
  rows: Row[];
  rowCount: number;
  pageNumber: number;
  pageCount: number;
  previousPageNumber: number | null;
  nextPageNumber: number | null;
}

/** `statement` must define a total order. A page number past the end gives the last page. */
export async function queryPage<Row>(
  sql: SqlExecutor,
  statement: string,
  values: unknown[],
  requestedPageNumber: number,
): Promise<Page<Row>> {
  const total = await sql.queryRow<{ count: number }>(
    `SELECT count(*) FROM (${statement}) AS matches`,
    values,
  );
  const rowCount = total?.count ?? 0;
  const pageCount = Math.max(1, Math.ceil(rowCount / PAGE_SIZE));
  const pageNumber = Math.min(requestedPageNumber, pageCount);
  const rows = await sql.queryRows<Row>(
    `${statement} LIMIT ${PAGE_SIZE} OFFSET $${values.length + 1}`,
    [...values, (pageNumber - 1) * PAGE_SIZE],
  );
  return {
    rows,
    rowCount,
    pageNumber,
    pageCount,
    previousPageNumber: pageNumber > 1 ? pageNumber - 1 : null,
    nextPageNumber: pageNumber < pageCount ? pageNumber + 1 : null,
  };
}
