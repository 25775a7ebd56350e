const MAX_CLICK_DISTANCE = 8;

/** On a phone, a drag cancels the press that began it. A browser still sends a click at its end. */
export function cancelClickAfterDrag() {
  let pointerDownEvent;
  window.addEventListener('pointerdown', event => (pointerDownEvent = event), { capture: true });

  function stopClickAfterDrag(event) {
    // A click from the keyboard or a script has a detail of 0.
    if (event.detail === 0) {
      return;
    }
    const distance = Math.hypot(event.x - pointerDownEvent.x, event.y - pointerDownEvent.y);
    if (distance > MAX_CLICK_DISTANCE) {
      event.stopPropagation();
    }
  }
  window.addEventListener('click', stopClickAfterDrag, { capture: true });
}
