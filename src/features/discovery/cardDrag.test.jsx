import { screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { pressControl } from '../../../test/renderApp.jsx';
import { renderDiscover } from '../../../test/renderDiscover.js';

const mockRecordRender = jest.fn();

// The real card stack, inside a profiler that reports each React commit below it.
jest.mock('./components/CardStack.jsx', () => {
  const { Profiler } = require('react');
  const actual = jest.requireActual('./components/CardStack.jsx');
  const CardStack = props => (
    <Profiler id="card-stack" onRender={mockRecordRender}>
      <actual.CardStack {...props} />
    </Profiler>
  );
  return { ...actual, CardStack };
});

function releaseCard(event) {
  const dragEvent = { translationY: 0, ...event };
  fireGestureHandler(getByGestureTestId('card-drag-salma'), [
    { state: State.ACTIVE },
    dragEvent,
    { ...dragEvent, state: State.END },
  ]);
}

function waitForCardOffset(translateX) {
  return waitFor(() =>
    expect(getAnimatedStyle(screen.getByTestId('card-salma')).transform[0]).toEqual({ translateX }),
  );
}

async function moveCard(translationX) {
  const { handlerTag } = getByGestureTestId('card-drag-salma');
  const event = { handlerTag, state: State.ACTIVE, translationX, translationY: 0 };
  DeviceEventEmitter.emit('onGestureHandlerEvent', event);
  await waitForCardOffset(translationX);
}

describe('dragging a card', () => {
  it('moves it without a React render', async () => {
    const app = await renderDiscover();
    await app.waitForSocket();
    await waitFor(() => expect(screen.queryAllByTestId('double-tap-guard').length).toBe(0));
    await moveCard(10);
    const renderCount = mockRecordRender.mock.calls.length;

    for (const translationX of [40, 200, -200]) {
      await moveCard(translationX);
    }

    expect(renderCount).toBeGreaterThan(0);
    expect(mockRecordRender).toHaveBeenCalledTimes(renderCount);
  });

  it.each([
    ['a long drag to the right', 'like', { translationX: 110, velocityX: 0 }],
    ['a short flick to the left', 'pass', { translationX: -40, velocityX: -900 }],
  ])('sends %s as a %s', async (_description, action, event) => {
    const app = await renderDiscover();

    releaseCard(event);

    await waitFor(() => expect(app.getSwipes()).toEqual([{ toUser: 'salma', action }]));
  });

  it.each([
    ['a short, slow drag', { translationX: 100, velocityX: 200 }],
    ['a long drag that is flicked back', { translationX: 150, velocityX: -900 }],
  ])('returns it to the stack after %s', async (_description, event) => {
    const app = await renderDiscover();
    await moveCard(event.translationX);

    releaseCard(event);

    await waitForCardOffset(0);
    expect(app.getSwipes()).toEqual([]);
  });
});

describe('undoing a pass', () => {
  it('slides the card from the left to the centre', async () => {
    await renderDiscover();
    await pressControl('Pass');

    await pressControl('Undo');

    const [initialTranslation] = getAnimatedStyle(screen.getByTestId('card-salma')).transform;
    expect(initialTranslation).toEqual({ translateX: -540 });
    await waitForCardOffset(0);
  });
});
