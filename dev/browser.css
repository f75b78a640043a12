/*
 * On a phone, a covered screen keeps its layout. In the browser the stack navigator gives it `display: none`, under
 * which a virtualized list measures each item as 0 high, mounts all of them and loses its scroll position.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
