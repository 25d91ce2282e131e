/** Odomark's mark, a map pin that holds a dial, as an even-odd SVG path in a square of 100. */
export const BRAND_MARK = [
  'M22.8 65.6A36 36 0 1 1 77.2 65.6L53.8 92.6Q50 97 46.2 92.6Z',
  'M24.5 42a25.5 25.5 0 1 0 51 0a25.5 25.5 0 1 0-51 0Z',
  'M46.6 37.1L62.2 27.7A1.5 1.5 0 0 1 64.3 29.8L54.9 45.4A6 6 0 1 1 46.6 37.1Z',
  ...['35.4 54.2', '30.3 42', '35.4 29.8', '47.6 24.7'].map(
    (at) => `M${at}a2.4 2.4 0 1 0 4.8 0a2.4 2.4 0 1 0-4.8 0Z`,
  ),
].join('');
