html {
  overscroll-behavior: none;
}

/* A phone's scroll bars float over the content. */
body * {
  scrollbar-width: none;
}

/* On a phone a covered screen keeps its layout. The router's web version collapses it instead,
   whereupon a virtualised list measures its rows as empty and draws them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* On web the router keeps the inactive tab mounted at z-index -1, where it can take keyboard focus. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

/* dir="auto" implies unicode-bidi: plaintext, with which Chromium takes seconds to wrap 1 MB of text. */
textarea {
  unicode-bidi: normal;
}

.day-picker {
  box-sizing: border-box;
  max-width: 100%;
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid #484c54;
  border-radius: 24px;
  background: #1c1e22;
  color: #f0f1f2;
  color-scheme: dark;
  font: 16px WorkSans_600SemiBold;
}

@media (min-width: 501px) {
  html {
    --panel-room: min(260px, 100vw - 340px);
    display: flex;
    align-items: center;
    justify-content: center;
    overflow: hidden;
    background: light-dark(#e3e5e9, #26282d);
    color-scheme: light dark;
  }

  /* The body is the phone: its transform keeps dialogs, which are fixed, inside the frame. */
  html body {
    width: 390px;
    min-width: 0;
    height: min(844px, 100vh - 32px);
    margin: 0 var(--panel-room) 0 16px;
    overflow: visible;
    border-radius: 28px;
    box-shadow: 0 0 0 8px #08090a;
    transform: translateZ(0);
  }

  body > div {
    position: absolute;
    inset: 0;
    clip-path: inset(0 round 28px);
  }

  body > div:empty {
    display: none;
  }
}

.panel {
  position: absolute;
  inset: 0 auto 0 calc(100% + 32px);
  display: flex;
  flex-direction: column;
  gap: 8px;
  width: calc(var(--panel-room) - 40px);
  padding-top: 12px;
  overflow-y: auto;
  color: light-dark(#1a1a1a, #f0f1f2);
  font:
    14px WorkSans_400Regular,
    sans-serif;
}

.panel h2 {
  margin: 16px 0 0;
  font:
    14px WorkSans_600SemiBold,
    sans-serif;
}

.panel p {
  margin: 0;
  font-size: 12px;
  overflow-wrap: anywhere;
}

.panel label {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 26px;
}

.panel button {
  padding: 10px;
  border: 1px solid light-dark(#c4c7ca, #484c54);
  border-radius: 20px;
  background: light-dark(#fff, #1c1e22);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.home-icon {
  position: relative;
  width: 60px;
}

.home-icon output {
  position: absolute;
  top: -8px;
  left: 44px;
  min-width: 12px;
  padding: 4px 6px;
  border-radius: 12px;
  background: #d92d20;
  color: #fff;
  text-align: center;
}
