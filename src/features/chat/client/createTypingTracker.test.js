import { createTypingTracker } from './createTypingTracker.js';

const EVENT = { matchId: 'match-1' };

function createTracker({ isConnected = true } = {}) {
  const socket = { connected: isConnected, emit: jest.fn() };
  const tracker = createTypingTracker(socket);
  return {
    ...tracker,
    isTyping: () => tracker.store.getState()['match-1'],
    listSentEvents: () => socket.emit.mock.calls.map(([eventName]) => eventName),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the typing indicator', () => {
  it('clears 5 s after typing:start when the sender disconnects', () => {
    const tracker = createTracker();
    tracker.receiveTypingStart(EVENT);

    jest.advanceTimersByTime(5000);

    expect(tracker.isTyping()).toBe(false);
  });

  it('stays while typing:start is repeated', () => {
    const tracker = createTracker();
    tracker.receiveTypingStart(EVENT);
    jest.advanceTimersByTime(4000);

    tracker.receiveTypingStart(EVENT);
    jest.advanceTimersByTime(4000);

    expect(tracker.isTyping()).toBe(true);
  });
});

describe('typing', () => {
  it('sends two typing:start events for 30 keystrokes in 3 s', () => {
    const tracker = createTracker();

    for (let keystrokeIndex = 0; keystrokeIndex < 30; keystrokeIndex += 1) {
      tracker.sendTypingStart('match-1');
      jest.advanceTimersByTime(100);
    }

    expect(tracker.listSentEvents()).toEqual(['typing:start', 'typing:start']);
  });

  it('sends no typing:stop without a typing:start', () => {
    const tracker = createTracker();

    tracker.sendTypingStop('match-1');

    expect(tracker.listSentEvents()).toEqual([]);
  });

  it('buffers no event while disconnected', () => {
    const tracker = createTracker({ isConnected: false });

    tracker.sendTypingStart('match-1');

    expect(tracker.listSentEvents()).toEqual([]);
  });
});
