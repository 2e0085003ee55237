import { addMonths } from '@/domain/calendar';
import { computeStreaks } from '@/domain/goals';
import { goalSummaryQuery, saveGoal } from '@/lib/db/goals';
import { deleteRecord } from '@/lib/db/localEdits';
import { runQuery } from '@/lib/db/query';
import { createBusinessFixture } from './fixtures';

const CURRENT_MONTH = '2026-02';

// Each list of outcomes ends with the current month.
test.each([
  [['met', 'met', 'met'], 3, 3],
  [['missed', 'met'], 1, 1],
  [['met', 'met', 'met', 'missed'], 3, 3],
  [['met', 'met', 'no goal'], 2, 2],
  [['met', 'met', 'no goal', 'met'], 1, 2],
  [['met', 'missed', 'missed'], 0, 1],
  [[], 0, 0],
])('%j is a streak of %i, and a longest of %i', (outcomes, currentStreak, longestStreak) => {
  const goals = outcomes.flatMap((outcome, index) => {
    const month = addMonths(CURRENT_MONTH, index + 1 - outcomes.length);
    return outcome === 'no goal'
      ? []
      : [{ month, targetCents: 100, earningsCents: outcome === 'met' ? 100 : 99 }];
  });
  expect(computeStreaks(goals, CURRENT_MONTH)).toEqual({ currentStreak, longestStreak });
});

describe("last month's stored goal", () => {
  async function createMetGoal() {
    const { database, businessId, saveEntry } = await createBusinessFixture();
    const setTarget = (targetCents) =>
      saveGoal(database, { businessId, month: '2026-01', targetCents });
    await setTarget(1000);
    const entry = await saveEntry({ date: '2026-01-31', amountCents: 1000 });
    const readStreak = async () =>
      (await runQuery(database, goalSummaryQuery, { businessId, month: CURRENT_MONTH }))
        .currentStreak;
    return { database, entry, saveEntry, setTarget, readStreak };
  }

  test('is met by back-dated earnings, whatever the expenses', async () => {
    const { saveEntry, readStreak } = await createMetGoal();
    await saveEntry({ date: '2026-01-05', type: 'expense', amountCents: 5000 });
    expect(await readStreak()).toBe(1);
  });

  test('is missed once its entry is deleted', async () => {
    const { database, entry, readStreak } = await createMetGoal();
    await deleteRecord(database, 'entry', entry.id);
    expect(await readStreak()).toBe(0);
  });

  test('is replaced by a second target for the same month', async () => {
    const { setTarget, readStreak } = await createMetGoal();
    await setTarget(2000);
    expect(await readStreak()).toBe(0);
  });
});
