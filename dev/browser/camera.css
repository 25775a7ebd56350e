.camera-image {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

/* The figure is drawn turning left. While the app asks for a right turn, the view is flipped. */
body:has([data-testid='selfie-prompt-turn_right']) .camera-image {
  transform: scaleX(-1);
}
