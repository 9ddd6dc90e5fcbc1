const TABLE_NAMES = [
  'calendar_events',
  'calendar_sources',
  'directory_entries',
  'family_members',
  'important_days',
  'profile',
];

export async function deleteAllData({ database }) {
  await database.runTransaction(async (connection) => {
    for (const tableName of TABLE_NAMES) await connection.runAsync(`DELETE FROM ${tableName}`);
  });
  await database.vacuumFile();
}
