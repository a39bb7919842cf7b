:root {
  --desk: light-dark(#e4dfd2, #0b100f);
  --background: light-dark(#f7f4ee, #121917);
  --surface: light-dark(#fff, #1c2523);
  --line: light-dark(#e4dfd4, #2c3835);
  --text: light-dark(#1f2a28, #ecefea);
  --muted: light-dark(#5a6763, #a3b0ab);
  --accent: light-dark(#1f6b5e, #7ccbb8);
  --on-accent: light-dark(#fff, #0e1f1b);
  --soft: light-dark(#e1eee9, #203833);

  --screen-width: 100vw;
  --screen-height: 100dvh;
  --screen-left: 0px;
  --screen-radius: 0px;
  background: var(--background);
}

/* React Native Web appends each Modal to the body, so those take the screen's place too. */
#root,
body > div:has([aria-modal]),
dialog.unlock {
  position: fixed;
  inset: calc((100dvh - var(--screen-height)) / 2) auto auto var(--screen-left);
  width: var(--screen-width);
  height: var(--screen-height);
  border-radius: var(--screen-radius);
}

/* This clips to the screen, and makes `position: fixed` mean "fixed to the screen". */
.phone,
body > div:has([aria-modal]):not(#root) {
  contain: paint;
}

.phone,
.app,
.native-view {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.phone {
  border-radius: var(--screen-radius);
  background: var(--background);
}

/* A phone's scroll bars take no room. */
body :not(.panel) {
  scrollbar-width: none;
}

.app {
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

/* Removes covered layers and inactive tabs from the tab order. A phone detaches an inactive tab. */
[data-testid='layer'][aria-hidden='true'],
[aria-hidden='true'] main {
  visibility: hidden;
}

/* Set by simulateFontScale.ts. */
[style*='--scaled-font-size'] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

/* Yoga's defaults for text, icons included. CSS has `flex-shrink: 1` and `min-width: auto`. */
:where([dir]) {
  flex-shrink: 0;
  min-width: 0;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

.native-view {
  pointer-events: none;
}

@media (min-width: 800px) {
  :root {
    --screen-width: 390px;
    --screen-height: min(844px, 100dvh - 40px);
    --screen-left: calc(50vw - 375px);
    --screen-radius: 28px;
    background: var(--desk);
  }

  .phone {
    box-shadow:
      0 0 0 8px light-dark(#1f2a28, #2c3835),
      0 24px 64px #0004;
  }
}
