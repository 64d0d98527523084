@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../assets/fonts/Inter-ExtraBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
html {
  color-scheme: light dark;
}
#root {
  display: flex;
}

/* The search field draws its own focus ring. */
input {
  outline: none;
}

/* On a phone the picker is a transparent overlay on its row. */
select {
  cursor: pointer;
  height: 100%;
  opacity: 0;
}

/*
 * On a phone a covered screen keeps its layout. Here it gets `display: none`, so FlashList would
 * measure every row as zero high and mount them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
