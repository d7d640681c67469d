/* Expo applies this file in the browser and ignores it on iOS and Android. */

html {
  color-scheme: light dark;
  background: light-dark(#dde4ed, #06090c);
  overflow: hidden;
}

body {
  max-width: 430px;
  margin: 0 auto !important;
  /* Keeps sheets and dialogs, which have a fixed position, within the phone width. */
  contain: paint;
  box-shadow: 0 0 40px rgb(0 0 0 / 15%);
}

/* Unlike hidden, clip stops a focused input from scrolling the whole app. */
[data-testid='app-area'] {
  overflow: clip !important;
}

input:focus,
textarea:focus {
  outline: none;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

.date-time-input {
  box-sizing: border-box;
  width: 100%;
  height: 52px;
  margin-top: 8px;
  padding: 0 16px;
  border: none;
  border-radius: 12px;
  background: light-dark(#e3f2fd, #14375c);
  color: light-dark(#0d47a1, #d6ebff);
  font:
    17px Inter_600SemiBold,
    sans-serif;
}

.share-dialog {
  box-sizing: border-box;
  width: min(100vw - 48px, 382px);
  padding: 24px;
  border: none;
  border-radius: 28px;
  background: light-dark(#fff, #1a2129);
  color: light-dark(#16202c, #e8edf2);
  font:
    13px/18px Inter_400Regular,
    sans-serif;
}

.share-dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

.share-dialog h2 {
  margin: 0;
  font:
    20px Inter_700Bold,
    sans-serif;
}

.share-dialog p {
  max-height: 50vh;
  margin: 16px 0;
  padding: 12px;
  border-radius: 12px;
  background: light-dark(#eef2f7, #252e39);
  overflow: auto;
  white-space: pre-wrap;
}

.share-dialog button {
  width: 100%;
  height: 48px;
  border: none;
  border-radius: 24px;
  background: light-dark(#1565c0, #90caf9);
  color: light-dark(#fff, #06305e);
  font:
    14px Inter_600SemiBold,
    sans-serif;
  cursor: pointer;
}
