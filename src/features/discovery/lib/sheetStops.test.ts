import { getSheetHeights } from './sheetStops';

test.each([
  [844, 109, 270],
  [568, 82, 240],
  [568, 200, 500],
])(
  'stops ascend for screenHeight=%d topInset=%d peekContentHeight=%d',
  (screenHeight, topInset, peekContentHeight) => {
    const { peek, half, full } = getSheetHeights(
      screenHeight,
      topInset,
      peekContentHeight,
    );

    expect(peek).toBeLessThan(half);
    expect(half).toBeLessThan(full);
    expect(full).toBe(screenHeight - topInset);
  },
);
