import mapValues from 'lodash/mapValues';

/**
 * Merges `queriesByName` into one result for `QueryBoundary`. Its data has the same names, or is
 * null if any query found no record.
 */
export function combineQueries(queriesByName) {
  const queries = Object.values(queriesByName);
  const failedQueries = queries.filter((query) => query.isError);
  return {
    isError: failedQueries.length > 0,
    isPending: queries.some((query) => query.isPending),
    data: queries.some((query) => query.data === null) ? null : mapValues(queriesByName, 'data'),
    refetch: () => failedQueries.forEach((query) => query.refetch()),
  };
}
