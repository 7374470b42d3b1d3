@font-face {
  font-family: 'IBMPlexSansArabic-Regular';
  src: url('../assets/fonts/IBMPlexSansArabic-Regular.ttf');
}
@font-face {
  font-family: 'IBMPlexSansArabic-SemiBold';
  src: url('../assets/fonts/IBMPlexSansArabic-SemiBold.ttf');
}
@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url('../assets/fonts/JetBrainsMono-Regular.ttf');
}
@font-face {
  font-family: 'JetBrainsMono-SemiBold';
  src: url('../assets/fonts/JetBrainsMono-SemiBold.ttf');
}
@font-face {
  font-family: 'NotoKufiArabic-ExtraBold';
  src: url('../assets/fonts/NotoKufiArabic-ExtraBold.ttf');
}
@font-face {
  font-family: 'PressStart2P-Regular';
  src: url('../assets/fonts/PressStart2P-Regular.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  background: #8d928f;
  font-variant-ligatures: none;
}
#root {
  display: flex;
  max-width: 430px;
  margin: auto;
  overflow: hidden;
}

/* A phone draws no focus ring and no scroll bar. */
input,
textarea {
  outline: none;
}
textarea {
  field-sizing: content;
}
* {
  scrollbar-width: none;
}

/* On a phone, text in a row can shrink below the width of its longest word. */
:where(div[dir], h1[dir]) {
  min-width: 0;
}
