:root {
  color-scheme: light dark;
  background: light-dark(#d8d8de, #26262a);
}

body {
  font-family: "Segoe UI", sans-serif;
  -webkit-font-smoothing: antialiased;
  background: light-dark(#f2f2f7, #000);
}

/* React Navigation's fonts start with system-ui, which a web font cannot replace. */
[style*="system-ui"] {
  font-family: "Segoe UI", sans-serif !important;
}

/* The hidden element from which react-native-safe-area-context measures the insets. */
body > div[style*="safe-area-inset-top"] {
  padding: 50px 0 24px !important;
}

* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* On a large screen the body is the phone. The transform makes it contain fixed elements. */
@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
  }

  body {
    width: 390px;
    height: min(844px, 100vh);
    border-radius: 44px;
    box-shadow:
      0 0 0 8px #111,
      0 24px 64px #0006;
    transform: translateZ(0);
    contain: paint;
  }
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 50px;
  padding: 0 28px 0 40px;
  color: #fff;
  font-size: 16px;
  font-weight: 600;
  mix-blend-mode: difference;
  pointer-events: none;
}

/* The first copy inverts what is behind it, and the second removes the hue. */
.status-bar + .status-bar {
  mix-blend-mode: color;
}

.confirmation {
  box-sizing: border-box;
  width: min(310px, 100vw - 32px);
  padding: 22px 16px 16px;
  border: 0;
  border-radius: 32px;
  background: light-dark(#fbfbfd, #242426);
  box-shadow: 0 16px 48px #0004;
  color: light-dark(#000, #fff);
}

.confirmation::backdrop {
  background: #0006;
}

.confirmation h2 {
  margin: 0 8px 6px;
  font-size: 17px;
  font-weight: 600;
}

.confirmation p {
  margin: 0 8px 20px;
  color: light-dark(#55555a, #c7c7cc);
  font-size: 15px;
  line-height: 20px;
}

.confirmation footer {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 8px;
}

.confirmation button {
  flex: 1 0 auto;
  min-width: 45%;
  min-height: 48px;
  padding: 0 16px;
  border: 0;
  border-radius: 24px;
  outline: none;
  background: light-dark(#e9e9ee, #3a3a3c);
  color: inherit;
  font: inherit;
  font-size: 16px;
  font-weight: 600;
  cursor: pointer;
}

.confirmation .primary {
  background: light-dark(#0b7a4b, #3dd68c);
  color: light-dark(#fff, #00210f);
}

.confirmation .destructive {
  color: light-dark(#c40013, #ff8a84);
}

/* A native text input has no focus ring and no minimum width. */
input,
textarea {
  min-width: 0;
  outline: none;
}
