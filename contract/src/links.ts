export const LINK_PREFIX = 'lucerna://';

/** Deep link paths. The server writes them into notices, and the app maps them to screens. */
export const LINK_PATHS = {
  assignment: 'assignments/:id',
  slot: 'slots/:id',
  ministry: 'ministries/:id',
  ministrySlots: 'ministries/:id/slots',
  ministryMembers: 'ministries/:id/members',
  openPositions: 'serve/open',
  event: 'events/:id',
  campaign: 'campaigns/:id',
  notice: 'notices/:id',
} as const;

export function createLink(name: keyof typeof LINK_PATHS, id = ''): string {
  return LINK_PREFIX + LINK_PATHS[name].replace(':id', id);
}
