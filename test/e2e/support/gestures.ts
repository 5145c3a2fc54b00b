/** Moves two fingers apart horizontally around the center of `locator`. Needs `hasTouch`. */
export async function pinchHorizontally(locator, distances) {
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const { x, y, width, height } = await locator.boundingBox();
  for (const [index, distance] of distances.entries()) {
    const touchPoints = [-1, 1].map((side, id) => ({
      id,
      x: x + (width + side * distance) / 2,
      y: y + height / 2,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
