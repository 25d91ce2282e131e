/*
 * A phone keeps a covered screen laid out. In a browser the stack hides it with `display: none`,
 * where FlashList measures each row as 0 high and so mounts them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
