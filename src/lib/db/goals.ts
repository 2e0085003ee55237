import { deriveGoalId } from '@/domain/derivedIds';
import { computeStreaks, type GoalProgress } from '@/domain/goals';
import type { Goal, RecordFields } from '@/domain/records';
import type { Database } from './database';
import { saveRecord } from './localEdits';
import { defineQuery, type Page } from './query';

// SQLite reads a negative LIMIT as no limit.
const ALL_ROWS: Page = { limit: -1, offset: 0 };

/** One page of a business's goals, newest first, each with its month's earnings. */
export const goalHistoryQuery = defineQuery(
  ['goal', 'entry'],
  (sql, { businessId, limit, offset }: { businessId: string } & Page) =>
    sql.selectRows<GoalProgress>(
      `SELECT month, targetCents,
         (SELECT coalesce(sum(amountCents), 0) FROM dailyTotal
          WHERE businessId = goal.businessId AND type = 'earning'
            AND date BETWEEN month || '-01' AND month || '-31') AS earningsCents
       FROM goal WHERE businessId = ? AND deletedAt IS NULL ORDER BY month DESC LIMIT ? OFFSET ?`,
      [businessId, limit, offset],
    ),
);

export const goalSummaryQuery = defineQuery(
  goalHistoryQuery.tables,
  async (sql, { businessId, month }: { businessId: string; month: string }) => {
    const goals = await goalHistoryQuery.read(sql, { businessId, ...ALL_ROWS });
    const currentGoal = goals.find((goal) => goal.month === month) ?? null;
    return { currentGoal, ...computeStreaks(goals, month) };
  },
);

export function saveGoal(database: Database, fields: RecordFields<'goal'>): Promise<Goal> {
  return saveRecord(database, 'goal', fields, deriveGoalId(fields.businessId, fields.month));
}
