/* Tokens and typefaces. The values are those of the app's theme. */

@font-face {
  font-family: 'JetBrains Mono';
  src: url('fonts/JetBrainsMono-Regular.ttf');
}
@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 600;
  src: url('fonts/JetBrainsMono-SemiBold.ttf');
}
@font-face {
  font-family: 'IBM Plex Sans Arabic';
  src: url('fonts/IBMPlexSansArabic-Regular.ttf');
}
@font-face {
  font-family: 'IBM Plex Sans Arabic';
  font-weight: 600;
  src: url('fonts/IBMPlexSansArabic-SemiBold.ttf');
}
@font-face {
  font-family: 'Press Start 2P';
  src: url('fonts/PressStart2P-Regular.ttf');
}
@font-face {
  font-family: 'Noto Kufi Arabic';
  font-weight: 800;
  src: url('fonts/NotoKufiArabic-ExtraBold.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#faf7f0, #07140f);
  --foreground: light-dark(#0b3d2e, #bdf0d3);
  --danger: light-dark(#b71c1c, #ff7b72);
  --text-secondary: color-mix(in srgb, var(--foreground) 76%, transparent);
  --fill-subtle: color-mix(in srgb, var(--foreground) 6%, transparent);
  --fill-strong: color-mix(in srgb, var(--foreground) 12%, transparent);
  --body-font: 0.875rem/1.5 'JetBrains Mono', 'IBM Plex Sans Arabic', monospace;
  --title-font: 1.25rem/1.5 'Press Start 2P', monospace;
  --secondary-size: 0.75rem;
  --label-size: 0.6875rem;
  --direction: 1;
}
:root:lang(ar) {
  --body-font: 1rem/1.6 'IBM Plex Sans Arabic', sans-serif;
  --title-font: 800 1.625rem/1.6 'Noto Kufi Arabic', sans-serif;
  --secondary-size: 0.8125rem;
  --label-size: 0.8125rem;
  --direction: -1;
}
[data-theme='light'] {
  color-scheme: light;
}
[data-theme='dark'] {
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--background);
  color: var(--foreground);
  font: var(--body-font);
  font-variant-ligatures: no-contextual;
  overflow-wrap: anywhere;
}
body:lang(ar),
body [lang='ar'] {
  font-family: 'IBM Plex Sans Arabic', sans-serif;
  font-variant-ligatures: normal;
}
:root:lang(en) body [lang='ar'] {
  font-size: 1.1em;
}
body [lang='en'] {
  font-family: 'JetBrains Mono', monospace;
  font-variant-ligatures: no-contextual;
}
:root:lang(ar) body [lang='en'] {
  font-size: 0.9em;
}
a {
  color: inherit;
  text-underline-offset: 4px;
}
ol,
ul {
  padding: 0;
  list-style: none;
}
strong,
th {
  font-weight: 600;
}
:focus-visible {
  outline: 2px solid var(--foreground);
  outline-offset: 2px;
}
h1,
.display {
  font: var(--title-font);
  font-variant-ligatures: none;
}
h1.name {
  font: var(--body-font);
  font-size: 1.5rem;
  font-weight: 600;
}
h2 {
  font-size: 1.1em;
  font-weight: 600;
}
.secondary {
  color: var(--text-secondary);
  font-size: var(--secondary-size);
  font-weight: 400;
}
.section-label,
thead th {
  color: var(--text-secondary);
  font-size: var(--label-size);
  font-weight: 600;
  text-transform: uppercase;
}
.icon {
  flex: none;
  width: 24px;
  height: 24px;
}
.icon.directional {
  scale: var(--direction) 1;
}
.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.skip-link:focus {
  position: fixed;
  z-index: 3;
  padding: 12px;
  background: var(--background);
}
.logo {
  flex: none;
  width: 39px;
  height: 39px;
  background: currentColor;
  mask: url('logo.svg') 0 0 / contain;
}
.weave {
  height: 26px;
  margin-block-start: 24px;
  background: var(--fill-strong);
  mask: url('logo.svg') center / 26px repeat-x;
}
