export const TEST_PASSWORD = 'lucerna-demo';

export const TEST_LOGINS = {
  volunteer: { email: 'ana@example.org', role: 'Volunteer' },
  coordinator: { email: 'marta@example.org', role: 'Coordinator of the lectors' },
  admin: { email: 'teresa@example.org', role: 'Administrator, member of two parishes' },
  parishioner: { email: 'peter@example.org', role: 'Parishioner in no ministry' },
};
