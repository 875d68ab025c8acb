const watchNothing = () => () => {};

/** A reports service with nothing to report, which renderScreen hands in by default. */
export const quietReports = {
  watchIn: watchNothing,
  watchAlong: watchNothing,
  watchCells: watchNothing,
  watchOne: watchNothing,
};
