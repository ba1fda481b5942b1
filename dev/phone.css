html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone has neither scroll bar gutters nor an outline around the focused input. */
* {
  scrollbar-width: none;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

/* react-native-web's modals and spinners use CSS animations, which ignore this preference. */
@media (prefers-reduced-motion: reduce) {
  * {
    animation-duration: 1ms !important;
    animation-iteration-count: 1 !important;
  }
}

/*
 * A covered screen keeps its size on a phone, but the browser's stack gives it `display: none`.
 * FlashList then measures each row as 0 high, and renders the whole list to fill its viewport.
 */
div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
