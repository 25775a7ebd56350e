/** Presses the mouse on `card` and moves it sideways by `distance` points, without releasing it. */
export async function dragCard(card, distance) {
  const { mouse } = card.page();
  await card.hover();
  const { x, y, width, height } = await card.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
}
