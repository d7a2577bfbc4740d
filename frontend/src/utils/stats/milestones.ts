const EARLY_MILESTONE_HOURS = [10, 25, 50, 100, 250, 500, 750];
const MILESTONE_INTERVAL_HOURS = 500;

export function getNextMilestoneHours(totalHours: number): number {
  return (
    EARLY_MILESTONE_HOURS.find((milestoneHours) => milestoneHours > totalHours) ??
    (Math.floor(totalHours / MILESTONE_INTERVAL_HOURS) + 1) * MILESTONE_INTERVAL_HOURS
  );
}
