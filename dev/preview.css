/* A phone draws no persistent scroll bars, and the app's fields draw their own focus border. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/*
 * On a phone a covered screen keeps its layout. The web stack sets display: none, where FlashList measures
 * every item as 0 high and mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
