/** Apart from the app's theme, so that nobody takes the panel for a part of the product. */
export const palette = {
  ground: '#111827',
  control: '#374151',
  chosen: '#0F766E',
  highlight: '#5EEAD4',
  text: '#F9FAFB',
  muted: '#B6BDC9',
  shade: 'rgba(0, 0, 0, 0.4)',
};
