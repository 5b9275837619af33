import { PgDialect } from 'drizzle-orm/pg-core';
import { afterAll, expect, test, vi } from 'vitest';

// `defineStatement` compiles each statement when its module loads.
const compileSpy = vi.spyOn(PgDialect.prototype, 'sqlToQuery');
const { startTestServer } = await import('../../dev/testing/test-server');
const statementTexts = compileSpy.mock.results.map(({ value }) => value.sql as string);
compileSpy.mockRestore();

const server = await startTestServer();
afterAll(() => server.stop());

interface PlanNode {
  'Node Type': string;
  'Relation Name'?: string;
  'Index Name'?: string;
  'Index Cond'?: string;
  Plans?: PlanNode[];
}

function listFullScans(node: PlanNode): string[] {
  const scannedName = node['Node Type'] === 'Seq Scan' ? node['Relation Name'] : node['Index Name'];
  return [
    ...(scannedName && !node['Index Cond'] ? [scannedName] : []),
    ...(node.Plans ?? []).flatMap(listFullScans),
  ];
}

async function explainStatement(text: string): Promise<PlanNode> {
  const values = [...new Set(text.match(/\$\d+/g))].map(() => 'null').join();
  const client = await server.database.$client.connect();
  try {
    await client.query(`prepare explained as ${text}`);
    const { rows } = await client.query(`explain (format json) execute explained ${values && `(${values})`}`);
    await client.query('deallocate explained');
    return rows[0]['QUERY PLAN'][0].Plan;
  } finally {
    client.release();
  }
}

test('plans that are cached on an empty database scan no table that grows with the rosters', async () => {
  // Parish search and the digest read every parish; the other two hold one row, and the unsent reminders.
  const allowedNames = ['parishes', 'bible_imports_pkey', 'reminders_due_index'];

  expect(statementTexts.length).toBeGreaterThan(50);
  for (const text of statementTexts) {
    const scannedNames = listFullScans(await explainStatement(text));
    expect
      .soft(
        scannedNames.filter((name) => !allowedNames.includes(name)),
        text,
      )
      .toEqual([]);
  }
});

test('a join that does not start from its key is detected', async () => {
  const plan = await explainStatement(`
    select from slots s join ministries m on m.id = s.ministry_id join assignments a on a.slot_id = s.id
    where a.id = $1`);

  expect(listFullScans(plan)).not.toEqual([]);
});
