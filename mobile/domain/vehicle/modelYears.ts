const FIRST_MODEL_YEAR = 1950

/** Lists the selectable model years, newest first. Next year's models are already on sale. */
export const listModelYears = (currentYear: number): number[] =>
  Array.from({ length: currentYear + 2 - FIRST_MODEL_YEAR }, (_, index) => currentYear + 1 - index)
