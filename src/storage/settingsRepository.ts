import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { Sql } from './database';

export async function getSettings(sql: Sql): Promise<Settings> {
  const rows = await sql.getAll<{ name: string; valueJson: string }>(
    'SELECT name, value_json AS valueJson FROM settings',
  );
  const storedSettings = Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.valueJson)]));
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

export async function saveSettings(sql: Sql, changes: Partial<Settings>): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await sql.run('REPLACE INTO settings (name, value_json) VALUES (?, ?)', [name, JSON.stringify(value)]);
  }
}
