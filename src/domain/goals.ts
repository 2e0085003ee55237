import { addMonths } from './calendar';

export interface GoalProgress {
  month: string;
  targetCents: number;
  earningsCents: number;
}

export interface Streaks {
  currentStreak: number;
  longestStreak: number;
}

export function isGoalMet({ earningsCents, targetCents }: GoalProgress): boolean {
  return earningsCents >= targetCents;
}

/** A streak is a run of consecutive met months. A month without a goal ends it. */
export function computeStreaks(goals: readonly GoalProgress[], currentMonth: string): Streaks {
  const metMonths = goals
    .filter((goal) => goal.month <= currentMonth && isGoalMet(goal))
    .map((goal) => goal.month)
    .sort();

  const streakByLastMonth = new Map<string, number>();
  for (const month of metMonths) {
    streakByLastMonth.set(month, (streakByLastMonth.get(addMonths(month, -1)) ?? 0) + 1);
  }

  return {
    // The current month cannot break the streak before it has ended.
    currentStreak:
      streakByLastMonth.get(currentMonth) ??
      streakByLastMonth.get(addMonths(currentMonth, -1)) ??
      0,
    longestStreak: Math.max(0, ...streakByLastMonth.values()),
  };
}
