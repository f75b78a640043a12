/*
 * On a phone, a screen that is not focused keeps its layout and is not drawn. In the browser the tab navigator still
 * paints it, and the stack navigator gives it `display: none`, under which a virtualized list measures each item as 0
 * high, mounts all of them and loses its scroll position.
 */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] {
  display: flex !important;
  z-index: -1;
  content-visibility: hidden;
}

/* On a phone, only the text of a field can be selected. */
body {
  user-select: none;
}
