export interface IndexPoint {
  /** `2011-01`. */
  month: string
  value: number
}

export const INDEX_RANGES = ['oneYear', 'fiveYears', 'all'] as const
export type IndexRange = (typeof INDEX_RANGES)[number]

export interface IndexSummary {
  first: IndexPoint
  last: IndexPoint
  lowest: IndexPoint
  highest: IndexPoint
  changePercent: number
}

const RANGE_MONTH_COUNTS: Record<IndexRange, number> = { oneYear: 12, fiveYears: 60, all: Infinity }
const TICK_STEPS = [1, 2, 5, 10, 20, 50]
/** A step above those is a multiple of this. */
const LARGE_TICK_STEP = 100
const MAX_TICK_INTERVAL_COUNT = 3

/** Includes the month that the range is compared with, so one year has 13 points. */
export const selectIndexRange = (points: IndexPoint[], range: IndexRange): IndexPoint[] =>
  points.slice(-RANGE_MONTH_COUNTS[range] - 1)

/** `points` must not be empty. */
export const summarizeIndex = (points: IndexPoint[]): IndexSummary => {
  const first = points[0]
  const last = points[points.length - 1]
  return {
    first,
    last,
    lowest: points.reduce((lowest, point) => (point.value < lowest.value ? point : lowest)),
    highest: points.reduce((highest, point) => (point.value > highest.value ? point : highest)),
    changePercent: (last.value / first.value - 1) * 100,
  }
}

/** Returns at least two round values, ascending, that enclose `minValue` and `maxValue`. */
export const listAxisTicks = (minValue: number, maxValue: number): number[] => {
  const minStep = (maxValue - minValue) / MAX_TICK_INTERVAL_COUNT
  const step =
    TICK_STEPS.find((candidate) => candidate >= minStep) ?? Math.ceil(minStep / LARGE_TICK_STEP) * LARGE_TICK_STEP
  const firstTick = Math.floor(minValue / step) * step
  const tickCount = Math.max(1, Math.ceil((maxValue - firstTick) / step)) + 1
  return Array.from({ length: tickCount }, (_, index) => firstTick + index * step)
}
