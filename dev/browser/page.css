@import './fonts.css';
@import './panel/panel.css';
@import './sliderLayers.css';

html,
body,
#app {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: dark;
  background: #0a0a0a;
  overflow: hidden;
}

#app {
  display: flex;
  overflow: hidden;
  background: #131313;
}

/* Removes an aria-hidden checkbox from the focus order, as iOS and Android do. */
[aria-hidden='true'] input[type='checkbox'] {
  visibility: hidden;
}

/* Gesture Handler sets `touch-action: none` inline. On a phone, a vertical drag here scrolls. */
[data-testid='rotate-view'] {
  touch-action: pan-y !important;
}

/* On a desktop, body is a phone-sized frame. Its transform contains fixed-position modals. */
@media (min-width: 900px) and (pointer: fine) {
  html {
    display: grid;
    place-items: center;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    transform: translateX(-160px);
    border-radius: 28px;
    box-shadow:
      0 0 0 6px #000,
      0 0 0 7px #3a3838;
  }

  #app,
  [aria-modal] {
    border-radius: 28px;
    overflow: hidden;
  }
}
