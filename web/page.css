@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

/* Each file answers for every weight, so that the browser never thickens one by itself. */
@font-face {
  font-family: ZillaSlab-Medium;
  src: url('../assets/fonts/ZillaSlab-Medium.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: ZillaSlab-SemiBold;
  src: url('../assets/fonts/ZillaSlab-SemiBold.ttf');
  font-weight: 100 900;
}

:root {
  color-scheme: light dark;
  --ground: #f8fbfe;
  --focus: #b93f17;
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #16191d;
    --focus: #f2906b;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  background: var(--ground);
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/*
 * Drawn inside the control, where no clipping parent can hide it, and lined with the ground so
 * that it shows on a filled button. Text fields show focus by their caret and their own border.
 */
:focus-visible:not(input, textarea, [tabindex='-1']) {
  outline: 2px solid var(--focus) !important;
  outline-offset: -2px !important;
  box-shadow: inset 0 0 0 4px var(--ground) !important;
}
