import { addDays, getDayRange, getLocalDate, toTimestamp } from '@courier/domain/time/branch-time';
import { reserveNumberBlock } from '@courier/server/numbers/number-blocks';
import type { ServerContext } from '@courier/server/server-context';
import type { Activity } from './activities/activity';
import { CASH_ACTIVITIES } from './activities/cash';
import { COUNTER_ACTIVITIES } from './activities/counter';
import { DELIVERY_ACTIVITIES } from './activities/deliveries';
import { OUTBOUND_MANIFEST_ACTIVITIES } from './activities/outbound-manifests';
import { PICKUP_ACTIVITIES } from './activities/pickups';
import { BranchSession } from './branch-session';
import type { StaffedBranch } from './staffed-branch';

const ACTIVITIES: Activity[] = [
  ...COUNTER_ACTIVITIES,
  ...PICKUP_ACTIVITIES,
  ...OUTBOUND_MANIFEST_ACTIVITIES,
  ...DELIVERY_ACTIVITIES,
  ...CASH_ACTIVITIES,
].sort((left, right) => left.startTime.localeCompare(right.startTime));

const DAY_COUNT = 7;
const TIME_ZONE = 'WIB';
const TODAY_END_TIME = '12:00';
const COMMAND_INTERVAL_MS = 95_000;
const BRANCH_TIME_OFFSET_MS = 140_000;
const BRANCH_COUNTER_OFFSET = 83;

function getEpochMs(date: string, time: string): number {
  return Date.parse(getDayRange(date, TIME_ZONE).start) + Date.parse(`1970-01-01T${time}Z`);
}

/** Compresses today's morning into the time since midnight, so that no event is after `nowMs`. */
function compressIntoPast(timeMs: number, today: string, nowMs: number): number {
  const midnightMs = getEpochMs(today, '00:00');
  const endMs = getEpochMs(today, TODAY_END_TIME);
  if (timeMs <= midnightMs || nowMs >= endMs) return timeMs;
  const scale = (nowMs - midnightMs) / (endMs - midnightMs);
  return midnightMs + Math.floor((timeMs - midnightMs) * scale);
}

/** Runs every activity at each of `branches` for six days and this morning. */
export async function runSampleWeek(
  context: ServerContext,
  branches: StaffedBranch[],
): Promise<void> {
  const nowMs = context.getTime();
  const today = getLocalDate(toTimestamp(nowMs), TIME_ZONE);
  let timeMs = nowMs;
  // Each command reads the clock once, which spaces the commands of an activity.
  const getTime = (): number => compressIntoPast((timeMs += COMMAND_INTERVAL_MS), today, nowMs);
  const sessions = branches.map(
    (branch, index) =>
      new BranchSession({ ...context, getTime }, branch, index * BRANCH_COUNTER_OFFSET),
  );

  for (const { staff } of branches) {
    await reserveNumberBlock(context, staff.agent, {
      id: context.createId(),
      deviceId: context.createId(),
    });
  }
  for (let daysAgo = DAY_COUNT - 1; daysAgo >= 0; daysAgo--) {
    const date = addDays(today, -daysAgo);
    for (const { startTime, run } of ACTIVITIES) {
      if (daysAgo === 0 && startTime >= TODAY_END_TIME) break;
      for (const [index, session] of sessions.entries()) {
        timeMs = getEpochMs(date, startTime) + index * BRANCH_TIME_OFFSET_MS;
        await run(session, { date, daysAgo });
      }
    }
  }
}
