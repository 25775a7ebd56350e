import { act, render, screen } from '@testing-library/react-native';
import { DoubleTapGuard } from './DoubleTapGuard.jsx';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('DoubleTapGuard', () => {
  it('covers its parent 349 ms after it mounts', () => {
    render(<DoubleTapGuard />);

    act(() => jest.advanceTimersByTime(349));

    expect(screen.root).toHaveStyle({ position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 });
  });

  it('renders nothing 350 ms after it mounts', () => {
    render(<DoubleTapGuard />);

    act(() => jest.advanceTimersByTime(350));

    expect(screen.toJSON()).toBeNull();
  });
});
