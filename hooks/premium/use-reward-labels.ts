import { getLastDateOfMonth, shiftMonth } from "@notinha/domain/calendar";
import { REWARD_RECEIPT_GOAL } from "@notinha/domain/premium/reward";
import { getDaysInMonth, parseISO } from "date-fns";

import { useFormat } from "../ui/use-format";

type RewardLabels = {
  goal: number;
  month: string;
  deadline: string;
  nextMonth: string;
  nextMonthLastDay: number;
};

/** The values that the reward's texts interpolate, for receipts published in `month`. */
export function useRewardLabels(month: string): RewardLabels {
  const { formatDate } = useFormat();
  const nextMonth = shiftMonth(month, 1);
  return {
    goal: REWARD_RECEIPT_GOAL,
    month: formatDate(month, "month"),
    deadline: formatDate(getLastDateOfMonth(month), "long"),
    nextMonth: formatDate(nextMonth, "month"),
    nextMonthLastDay: getDaysInMonth(parseISO(nextMonth)),
  };
}
