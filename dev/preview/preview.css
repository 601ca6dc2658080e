/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* A covered screen keeps its layout and scroll position, as on a phone. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
