import { MIGRATIONS } from './migrations';

export class NewerSchemaError extends Error {
  constructor(storedVersion, supportedVersion) {
    super(`schema version ${storedVersion} is newer than supported version ${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/**
 * Applies all pending `migrations` in one transaction, so a failure leaves the file unchanged.
 * @throws {NewerSchemaError} If a later release wrote the file.
 */
export async function migrateSchema(connection, migrations = MIGRATIONS) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(storedVersion, migrations.length);
  }
  if (storedVersion === migrations.length) return;

  await connection.withTransactionAsync(async () => {
    for (const migration of migrations.slice(storedVersion)) {
      await connection.execAsync(migration);
    }
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
