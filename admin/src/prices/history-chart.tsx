import { countDaysBetween } from "@notinha/domain/calendar";
import type { HistoryPoint } from "@notinha/domain/prices/history";
import type { Price } from "@notinha/domain/prices/price";
import type { LocalDate } from "@notinha/domain/primitives";
import type { ReactNode } from "react";

import { formatDate, formatPrice } from "../messages/format";
import { MESSAGES } from "../messages/messages";

const WIDTH = 620;
const HEIGHT = 170;
const PLOT = { left: 8, right: WIDTH - 76, top: 14, bottom: HEIGHT - 30 };

type HistoryChartProps = {
  history: HistoryPoint[];
  firstDate: LocalDate;
  lastDate: LocalDate;
  /** The price under review, which the scale always includes. */
  price: Price;
};

export function HistoryChart({
  history,
  firstDate,
  lastDate,
  price,
}: HistoryChartProps): ReactNode {
  const medians = history.map(({ medianCents }) => medianCents);
  const minCents = Math.min(...medians, price.unitPriceCents) * 0.95;
  const maxCents = Math.max(...medians, price.unitPriceCents) * 1.05;

  const getX = (date: LocalDate): number =>
    PLOT.left +
    ((PLOT.right - PLOT.left) * countDaysBetween(firstDate, date)) /
      countDaysBetween(firstDate, lastDate);
  const getY = (cents: number): number =>
    PLOT.bottom -
    ((PLOT.bottom - PLOT.top) * (cents - minCents)) / (maxCents - minCents);

  // A day without a price leaves a gap in the line.
  const linePath = history
    .map(({ date, medianCents }, index) => {
      const previous = history[index - 1];
      const isJoined = previous && countDaysBetween(previous.date, date) === 1;
      return `${isJoined ? "L" : "M"}${getX(date)} ${getY(medianCents)}`;
    })
    .join("");

  return (
    <svg
      className="chart"
      role="img"
      aria-label={MESSAGES.prices.chartSummary(
        formatPrice(Math.min(...medians)),
        formatPrice(Math.max(...medians)),
      )}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      {[minCents, (minCents + maxCents) / 2, maxCents].map((cents) => (
        <g key={cents} transform={`translate(0 ${getY(cents)})`}>
          <line className="grid-line" x1={PLOT.left} x2={PLOT.right} />
          <text x={WIDTH} dy={4} textAnchor="end">
            {formatPrice(cents)}
          </text>
        </g>
      ))}
      <path className="series-line" d={linePath} />
      {history.map(({ date, medianCents }) => (
        <circle
          key={date}
          className="series-point"
          cx={getX(date)}
          cy={getY(medianCents)}
          r={2}
        >
          <title>{`${formatDate(date)}: ${formatPrice(medianCents)}`}</title>
        </circle>
      ))}
      <g
        transform={`translate(${getX(price.observedAt)} ${getY(price.unitPriceCents)})`}
      >
        <circle className="marker" r={6} />
        <text className="marker-label" dx={-12} dy={4} textAnchor="end">
          {MESSAGES.prices.thisPrice}
        </text>
      </g>
      <text x={PLOT.left} y={HEIGHT - 6}>
        {formatDate(firstDate)}
      </text>
      <text x={PLOT.right} y={HEIGHT - 6} textAnchor="end">
        {formatDate(lastDate)}
      </text>
    </svg>
  );
}
