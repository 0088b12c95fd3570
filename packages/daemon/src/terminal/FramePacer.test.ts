import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { FramePacer, MAX_UNACKNOWLEDGED_FRAME_COUNT, SYNCHRONIZED_UPDATE_TIMEOUT_MS } from './FramePacer';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function createPacer({ isUpdating = false } = {}) {
    const sendFrame = vi.fn(() => true);
    return { sendFrame, pacer: new FramePacer({ sendFrame, isUpdating: () => isUpdating }) };
}

function repeatForOneSecond(action) {
    for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += 1) {
        action();
        vi.advanceTimersByTime(1);
    }
}

it('sends 30 frames a second under continuous output', () => {
    const { pacer, sendFrame } = createPacer();

    repeatForOneSecond(() => {
        pacer.handleChange();
        pacer.handleAcknowledgement();
    });

    expect(sendFrame).toHaveBeenCalledTimes(30);
});

it('stops sending to a device that acknowledges nothing', () => {
    const { pacer, sendFrame } = createPacer();

    repeatForOneSecond(() => pacer.handleChange());

    expect(sendFrame).toHaveBeenCalledTimes(MAX_UNACKNOWLEDGED_FRAME_COUNT);
});

it('sends the waiting change as soon as a frame is acknowledged', () => {
    const { pacer, sendFrame } = createPacer();
    repeatForOneSecond(() => pacer.handleChange());

    pacer.handleAcknowledgement();

    expect(sendFrame).toHaveBeenCalledTimes(MAX_UNACKNOWLEDGED_FRAME_COUNT + 1);
});

it('does not delay the frame after input', () => {
    const { pacer, sendFrame } = createPacer();
    pacer.handleChange();

    pacer.handleInput();
    pacer.handleChange();

    expect(sendFrame).toHaveBeenCalledTimes(2);
});

it('holds back a half-drawn screen until the update times out', () => {
    const { pacer, sendFrame } = createPacer({ isUpdating: true });

    pacer.handleChange();
    expect(sendFrame).not.toHaveBeenCalled();

    vi.advanceTimersByTime(SYNCHRONIZED_UPDATE_TIMEOUT_MS);
    expect(sendFrame).toHaveBeenCalledOnce();
});
