// The workbench page imports this module, so it imports nothing from the server.
import { ROLES, type Role } from '@courier/domain/users/user';

export const SAMPLE_PASSWORD = 'courier-demo';

export const SAMPLE_BRANCHES = [
  { code: 'JKT', name: 'Jakarta', city: 'Kota Administrasi Jakarta Pusat', timeZone: 'WIB' },
  { code: 'BDO', name: 'Bandung', city: 'Kota Bandung', timeZone: 'WIB' },
  { code: 'SUB', name: 'Surabaya', city: 'Kota Surabaya', timeZone: 'WIB' },
  { code: 'DPS', name: 'Denpasar', city: 'Kota Denpasar', timeZone: 'WITA' },
] as const;

export type BranchCode = (typeof SAMPLE_BRANCHES)[number]['code'];

export const STAFF_NAMES: Record<BranchCode, Record<Role, string>> = {
  JKT: { agent: 'Ani Wulandari', courier: 'Dedi Kurniawan', supervisor: 'Sari Handayani' },
  BDO: { agent: 'Euis Komalasari', courier: 'Asep Sopian', supervisor: 'Yayan Suryana' },
  SUB: { agent: 'Retno Palupi', courier: 'Bagus Wicaksono', supervisor: 'Endang Sulistyo' },
  DPS: { agent: 'Ni Luh Ayu', courier: 'Komang Arta', supervisor: 'Made Wirawan' },
};

export const BRANCHLESS_EMAIL = 'nobranch@example.com';

export function getSampleEmail(role: Role, branchCode: BranchCode): string {
  return `${role}.${branchCode.toLowerCase()}@example.com`;
}

export function listSampleEmails(branchCode: BranchCode): string[] {
  return ROLES.map((role) => getSampleEmail(role, branchCode));
}
