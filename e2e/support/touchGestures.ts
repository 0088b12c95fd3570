const MOVE_STEP_COUNT = 10;

/** Puts one finger on each of `startPoints` and drags them to `endPoints`. With `waitForHold`, they first hold still. */
export async function dragFingers(page, startPoints, endPoints, waitForHold) {
    const devTools = await page.context().newCDPSession(page);
    const sendTouch = (type, touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
    // The first move does not wait for this reply, or a busy machine would turn the drag into a long press.
    const touchStart = sendTouch('touchStart', startPoints);
    await waitForHold?.();
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const touchPoints = startPoints.map(({ x, y }, index) => ({
            x: x + ((endPoints[index].x - x) * step) / MOVE_STEP_COUNT,
            y: y + ((endPoints[index].y - y) * step) / MOVE_STEP_COUNT,
        }));
        await sendTouch('touchMove', touchPoints);
    }
    await Promise.all([touchStart, sendTouch('touchEnd', [])]);
}

/** Pinches outwards in the middle of a phone's screen. */
export function spreadFingers(page) {
    const createPoints = (...positions) => positions.map((x) => ({ x, y: 400 }));
    return dragFingers(page, createPoints(160, 240), createPoints(40, 360));
}
