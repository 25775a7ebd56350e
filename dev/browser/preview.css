/* In a wide window, the preview keeps the size of a phone. */
@media (min-width: 520px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    background: #ebe6e9;
  }

  body #root {
    flex: none;
    width: 390px;
    height: min(844px, 100%);
    border-radius: 24px;
  }
}

#root {
  overflow: clip;
}

/* The browser's image dragging and text selection would interrupt a mouse swipe. */
#root img {
  pointer-events: none;
}

#root div {
  user-select: none;
  scrollbar-width: none;
}

/* Fields draw their own focus border. */
#root input,
#root textarea {
  outline: none;
}

/* react-native-web ignores thumbColor while a switch is on. */
#root div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* A multiline field grows with its text, as on a phone. */
#root textarea {
  field-sizing: content;
}

/* The pinch gesture of the photo viewer would stop a touch from scrolling to the next photo. */
#root div[style*='touch-action']:has(img[style*='object-fit: contain']) {
  touch-action: pan-x !important;
}

/* The gestures of a message would stop a touch from scrolling the chat. */
#root [data-testid='message-list'] [style*='touch-action'] {
  touch-action: pan-y !important;
}

/* Scroll anchoring must follow a message, not the status that stays below the inserted ones. */
#root div:has(> div > [data-testid='newer-page-status']) {
  overflow-anchor: none;
}

/* A phone breaks a word that is wider than its parent. A browser widens the text instead. */
:where(div, h1, h2, h3):where([dir='auto']) {
  max-width: 100%;
}
