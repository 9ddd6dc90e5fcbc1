const RECORD_READ_PATTERN = /FROM (family_members|important_days|calendar_|directory_entries)/;
const RECORD_WRITE_PATTERN = /^\s*(INSERT|REPLACE|DELETE)/;
const FUTURE_SCHEMA_VERSION = 999;

/**
 * Wraps an expo-sqlite `connection`. While `getFault()` returns one of these, it misbehaves:
 *
 * - `open`: the first statement fails
 * - `newer`: the schema is from a later release
 * - `read`: reading records fails
 * - `slow`: reading records never finishes
 * - `corrupt`: records are read without their columns, which makes rendering throw
 * - `write`: inserting and deleting fail
 */
export function createFaultyConnection(connection, getFault) {
  function throwIfFault(fault, isAffected = true) {
    if (isAffected && getFault() === fault) throw new Error(`simulated ${fault} fault`);
  }

  return {
    withTransactionAsync: (task) => connection.withTransactionAsync(task),
    async execAsync(sql) {
      throwIfFault('open');
      return connection.execAsync(sql);
    },
    async getFirstAsync(sql, parameters = []) {
      if (getFault() === 'newer') return { user_version: FUTURE_SCHEMA_VERSION };
      return connection.getFirstAsync(sql, parameters);
    },
    async getAllAsync(sql, parameters = []) {
      const isRecordRead = RECORD_READ_PATTERN.test(sql);
      throwIfFault('read', isRecordRead);
      if (isRecordRead && getFault() === 'slow') return new Promise(() => {});
      const rows = await connection.getAllAsync(sql, parameters);
      return isRecordRead && getFault() === 'corrupt'
        ? rows.map(({ id }) => ({ id, source_json: '{}' }))
        : rows;
    },
    async runAsync(sql, parameters = []) {
      throwIfFault('write', RECORD_WRITE_PATTERN.test(sql));
      return connection.runAsync(sql, parameters);
    },
  };
}
