/* A phone draws no persistent scroll bars, and the app's fields draw their own focus border. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}
