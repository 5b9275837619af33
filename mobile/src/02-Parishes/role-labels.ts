import type { MembershipRole } from '@lucerna/contract';

export const ROLE_LABELS: Record<MembershipRole, string> = {
  parishioner: 'Parishioner',
  coordinator: 'Coordinator',
  admin: 'Administrator',
};
