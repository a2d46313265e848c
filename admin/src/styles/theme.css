/* The app's palette (libs/theme/palette.ts), spacing and radii. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f2f2f7, #000000);
  --surface: light-dark(#ffffff, #1c1c1e);
  --text: light-dark(#000000, #ffffff);
  --secondary-text: light-dark(#6e6e73, #aeaeb2);
  --separator: light-dark(#e5e5ea, #323235);
  --fill: light-dark(#e9e9ee, #2c2c2e);
  --on-fill: light-dark(#5c5c61, #aeaeb2);
  --primary: light-dark(#0b7a4b, #3dd68c);
  --on-primary: light-dark(#ffffff, #00210f);
  --primary-container: light-dark(#dff3e8, #0e2e1f);
  --warning: light-dark(#9a4500, #ff9f0a);
  --warning-container: light-dark(#fff0db, #3a2605);
  --error: light-dark(#c40013, #ff6961);
  --error-container: light-dark(#ffe5e5, #4a1111);
  --highlight: #ffd43b;
  --on-highlight: #2a2100;
  --brand: #0b6b43;
  --scrim: #000000a6;

  --space-1: 4px;
  --space-2: 8px;
  --space-3: 12px;
  --space-4: 16px;
  --space-5: 24px;
  --space-6: 32px;
  --radius-input: 12px;
  --radius-card: 16px;
  --radius-round: 999px;
  --control-height: 44px;
  --font-title: 2.125rem;
  --font-heading: 1.375rem;
  --font-body: 0.9375rem;
  --font-caption: 0.8125rem;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    var(--font-body) / 1.4 Inter,
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

h1 {
  font-size: var(--font-title);
  letter-spacing: -0.02em;
}

h2 {
  font-size: var(--font-heading);
  letter-spacing: -0.01em;
  line-height: 1.25;
}

h3 {
  margin-bottom: calc(-1 * var(--space-2));
  color: var(--secondary-text);
  font-size: var(--font-caption);
  font-weight: 600;
}

strong {
  font-weight: 600;
}

ul {
  list-style: none;
}

a {
  color: var(--primary);
}

button,
input {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button:enabled {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

.secondary-text,
.caption {
  color: var(--secondary-text);
}

.caption {
  font-size: var(--font-caption);
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
  }
}
