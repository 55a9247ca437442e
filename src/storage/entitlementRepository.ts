import type { Entitlement } from '../domain/entitlement';
import type { Sql } from './database';

type EntitlementRow = Omit<Entitlement, 'proActive'> & { proActive: number };

export async function getEntitlement(sql: Sql): Promise<Entitlement> {
  const row = await sql.getFirst<EntitlementRow>(
    `SELECT free_exports_used AS freeExportsUsed, pro_active AS proActive, pro_expires_at AS proExpiresAt
     FROM entitlement`,
  );
  if (row === null) throw new Error('The entitlement table has no row');
  return { ...row, proActive: row.proActive === 1 };
}

export async function saveEntitlement(sql: Sql, entitlement: Entitlement): Promise<void> {
  await sql.run('UPDATE entitlement SET free_exports_used = ?, pro_active = ?, pro_expires_at = ?', [
    entitlement.freeExportsUsed,
    Number(entitlement.proActive),
    entitlement.proExpiresAt,
  ]);
}
