/** The values are the sheet's snap point indices. */
export enum SheetStop {
  Peek,
  Half,
  Full,
}

export interface SheetHeights {
  peek: number;
  half: number;
  full: number;
}

const HALF_RATIO = 0.53;
/** Keeps the stops distinct, and ascending as the sheet requires. */
const MIN_STOP_DISTANCE = 64;

/** `topInset` is the height that the toolbar and its banner keep uncovered. */
export function getSheetHeights(
  screenHeight: number,
  topInset: number,
  peekContentHeight: number,
): SheetHeights {
  const full = screenHeight - topInset;
  const peek = Math.min(peekContentHeight, full - MIN_STOP_DISTANCE);
  const half = Math.min(
    Math.max(screenHeight * HALF_RATIO, peek + MIN_STOP_DISTANCE),
    full - MIN_STOP_DISTANCE / 2,
  );
  return { peek, half, full };
}
