const STEP_COUNT = 12;
const FRAME_DURATION_MS = 16;

function interpolatePoint(start, end, progress) {
  return {
    x: start.x + (end.x - start.x) * progress,
    y: start.y + (end.y - start.y) * progress,
  };
}

export async function getCenter(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** Sends real touch events through the DevTools protocol. */
export async function createTouchscreen(page) {
  const client = await page.context().newCDPSession(page);
  let currentPoints = [];

  async function sendTouch(type, points) {
    currentPoints = points;
    await client.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({...point, id})),
    });
  }

  async function startTouch(...points) {
    await sendTouch('touchStart', points);
  }

  async function moveTouch(...endPoints) {
    const startPoints = currentPoints;
    for (let step = 1; step <= STEP_COUNT; step++) {
      await sendTouch(
        'touchMove',
        startPoints.map((start, index) =>
          interpolatePoint(start, endPoints[index], step / STEP_COUNT),
        ),
      );
      await page.waitForTimeout(FRAME_DURATION_MS);
    }
  }

  async function endTouch() {
    await sendTouch('touchEnd', []);
  }

  return {
    startTouch,
    moveTouch,
    endTouch,
    async swipeBetween(start, end) {
      await startTouch(start);
      await moveTouch(end);
      await endTouch();
    },
    async pinchAt({x, y}, startDistance, endDistance) {
      await startTouch(
        {x: x - startDistance / 2, y},
        {x: x + startDistance / 2, y},
      );
      await moveTouch({x: x - endDistance / 2, y}, {x: x + endDistance / 2, y});
      await endTouch();
    },
  };
}
