@font-face {
  font-family: Inter_400Regular;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter_600SemiBold;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter_700Bold;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#f4f7f9, #101418);
  --surface: light-dark(#ffffff, #151c22);
  --raised: light-dark(#eaf0f4, #1d262e);
  --border: light-dark(#d8e1e7, #26313a);
  --text: light-dark(#101418, #f7fafc);
  --muted: light-dark(#54626d, #93a1ac);
  --accent: light-dark(#0369a1, #7dd3fc);
  --on-accent: light-dark(#ffffff, #0a1117);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    14px Inter_400Regular,
    sans-serif;
}
#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll bars take no width. */
* {
  scrollbar-width: none;
}

/* env(safe-area-inset-*) is always 0 in an iframe, so the frame's insets replace it where it is used. */
.framed [style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}

.notice {
  margin: auto;
  padding: 32px;
  font-size: 16px;
  text-align: center;
}

.picker-input {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--raised);
  color: inherit;
  font-size: 16px;
}

.system-dialog {
  width: 280px;
  padding: 0;
  border: 0;
  border-radius: 16px;
  background: var(--raised);
  color: inherit;
  text-align: center;
  &::backdrop {
    background: #0008;
  }
  h2 {
    margin: 20px 16px 8px;
    font: 16px Inter_600SemiBold;
  }
  p {
    margin: 0 16px 20px;
  }
  video {
    width: 100%;
    border-radius: 8px;
  }
  form {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
  }
  button {
    width: 100%;
    min-height: 46px;
    border: 0;
    border-top: 1px solid var(--border);
    background: none;
    color: var(--accent);
    font: 16px Inter_400Regular;
    outline-offset: -4px;
    cursor: pointer;
  }
  &:has(img) {
    width: 352px;
  }
  button:has(img) {
    display: flex;
    flex-direction: column;
    gap: 4px;
    width: 23%;
    margin-bottom: 12px;
    padding: 3px;
    border: 0;
    color: inherit;
    font-size: 11px;
    outline-offset: 0;
  }
  img {
    width: 100%;
    aspect-ratio: 3 / 4;
    border-radius: 6px;
    object-fit: cover;
    object-position: top;
  }
}
