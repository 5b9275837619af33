import * as z from 'zod';

import { instantSchema, parishFilterSchema } from './fields';
import type { RouteTable } from './route';

const milestoneSchema = z.object({
  id: z.string(),
  code: z.string(),
  title: z.string(),
  threshold: z.number(),
  kind: z.enum(['presence', 'collaboration', 'care']),
});
export type Milestone = z.output<typeof milestoneSchema>;

export const earnedMilestoneSchema = milestoneSchema.extend({ earnedAt: instantSchema });
export type EarnedMilestone = z.output<typeof earnedMilestoneSchema>;

function defineMilestone(kind: Milestone['kind'], threshold: number, title: string): Milestone {
  const code = `${kind}_${threshold}`;
  return { id: code, code, title, threshold, kind };
}

/** The database stores `id`, so an entry's `kind` and `threshold` never change. */
export const MILESTONES: readonly Milestone[] = [
  defineMilestone('presence', 1, 'First time serving'),
  defineMilestone('presence', 5, 'A familiar face'),
  defineMilestone('presence', 10, 'A steady flame'),
  defineMilestone('presence', 25, 'Faithful in service'),
  defineMilestone('presence', 50, 'A lamp on its stand'),
  defineMilestone('collaboration', 1, 'Joined a ministry'),
  defineMilestone('collaboration', 2, 'Working together'),
  defineMilestone('collaboration', 3, 'Many gifts, one Spirit'),
  defineMilestone('care', 1, 'A helping hand'),
  defineMilestone('care', 5, 'A generous heart'),
];

export const MILESTONE_ROUTES = {
  listMilestones: {
    method: 'GET',
    path: '/me/milestones',
    summary: 'List the user’s earned (newest first) and upcoming milestones, counted across their parishes',
    query: parishFilterSchema,
    response: z.object({
      earned: z.array(earnedMilestoneSchema),
      upcoming: z.array(
        milestoneSchema.extend({ count: z.number().describe('The user’s current count for this kind') }),
      ),
    }),
  },
} as const satisfies RouteTable;
