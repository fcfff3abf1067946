import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { t } from "../../translations";

const RECENT_DAYS = 30;

export const longDate = (time: number) => format(time, t("common.longDate"));

export const dateAndTime = (time: number) => format(time, t("earlier.dateAndTime"));

/** "today", "3 days ago" or "on May 4, 2026". */
export function dayInWords(time: number, now: number): string {
  const days = differenceInCalendarDays(now, time);
  if (days === 0) return t("backup.today");
  return days > 0 && days <= RECENT_DAYS
    ? t("backup.daysAgo", { count: days })
    : t("backup.onDate", { date: longDate(time) });
}
