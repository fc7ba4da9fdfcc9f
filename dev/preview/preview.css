@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#phone {
  height: 100%;
  margin: 0;
}

#phone {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

/* The transform makes the body, not the window, the frame of sheets and dialogs. */
@media (min-width: 900px) {
  html {
    display: grid;
    place-items: center;
    background: #1e1b4b;
  }

  body {
    width: 390px;
    height: min(844px, 100vh);
    transform: translate(0);
    box-shadow: 0 20px 60px #0008;
  }
}

/* A covered screen keeps its size, as on a phone. At none, a list draws every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
