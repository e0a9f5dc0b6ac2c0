.host {
  display: flex;
  justify-content: center;
  gap: 32px;
  height: 100%;
  padding-left: 32px;
  background: light-dark(#e6ecf1, #090c0f);
}

.phone {
  position: relative;
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100% - 44px);
  overflow: hidden;
  border: 10px solid #000;
  border-radius: 54px;
  background: var(--background);
  box-shadow:
    0 0 0 2px #3a4650,
    0 24px 60px #0005;
  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  height: 47px;
  font: 15px Inter_600SemiBold;
  pointer-events: none;
}
.camera-cutout {
  width: 110px;
  height: 28px;
  border-radius: 14px;
  background: #000;
}
.home-indicator {
  position: absolute;
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
  pointer-events: none;
}

.panel {
  flex: 0 1 780px;
  padding: 24px 32px 24px 0;
  overflow-y: auto;
  scrollbar-width: thin;
  font-size: 13px;
  line-height: 1.4;
  header {
    display: flex;
    align-items: baseline;
    gap: 12px;
    margin-bottom: 16px;
  }
  h1 {
    margin: 0;
    font: 22px Inter_700Bold;
  }
  h2 {
    margin: 0;
    font: 14px Inter_600SemiBold;
  }
  p {
    margin: 0;
    color: var(--muted);
    font-size: 12px;
  }
  a,
  output {
    color: var(--accent);
  }
  ul {
    display: grid;
    gap: 10px;
    max-height: 160px;
    margin: 0;
    padding: 0;
    overflow-y: auto;
    overflow-wrap: anywhere;
    scrollbar-width: thin;
  }
  ul:empty,
  output:empty {
    display: none;
  }
  summary,
  button,
  select {
    cursor: pointer;
  }
  button,
  input,
  select {
    box-sizing: border-box;
    min-height: 32px;
    padding: 0 10px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: var(--raised);
    color: inherit;
    font: inherit;
  }
  input {
    flex: 1;
    min-width: 0;
    background: var(--background);
  }
  select {
    width: 150px;
  }
  button {
    flex: none;
    font-family: Inter_600SemiBold;
  }
  button:hover {
    border-color: var(--accent);
  }
  form button {
    width: 104px;
  }
  .primary {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--on-accent);
  }
  [role='switch'] {
    flex: 0 0 42px;
    min-height: 24px;
    margin: 0;
    border-radius: 12px;
    background: radial-gradient(circle, var(--muted) 8px, transparent 9px) left / 22px no-repeat
      var(--raised);
    appearance: none;
    cursor: pointer;
  }
  [role='switch']:checked {
    background: radial-gradient(circle, var(--on-accent) 8px, transparent 9px) right / 22px
      no-repeat var(--accent);
  }
}

.inbox-page {
  max-width: 520px;
  padding: 16px;
  ul {
    max-height: none;
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(340px, 1fr));
  column-gap: 14px;
}
.card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin-bottom: 14px;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}
.quick-start {
  flex-flow: row wrap;
  gap: 14px;
  border-color: var(--accent);
  list-style: none;
  li {
    position: relative;
    flex: 1 1 170px;
    padding-left: 32px;
  }
  li::before {
    position: absolute;
    left: 0;
    width: 22px;
    border-radius: 50%;
    background: var(--accent);
    color: var(--on-accent);
    font: 12px/22px Inter_700Bold;
    text-align: center;
    content: counter(list-item);
  }
  h2 {
    line-height: 22px;
  }
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.buttons {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 8px;
  white-space: nowrap;
}

.panel .samples {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 8px;
  button {
    display: flex;
    flex-direction: column;
    gap: 4px;
    min-width: 0;
    padding: 4px;
    font: 11px Inter_400Regular;
  }
  button[aria-pressed='true'] {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--on-accent);
  }
  img {
    width: 100%;
    aspect-ratio: 1;
    border-radius: 5px;
    object-fit: cover;
    object-position: top;
  }
}

@media (width < 900px) {
  .host {
    padding: 0;
  }
  .phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  .host .panel {
    display: none;
  }
}
