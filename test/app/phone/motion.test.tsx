import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { FadeIn } from '@/components/ui/FadeIn';
import { useReducedMotion } from '@/components/ui/motion';
import { PullDown } from '@/components/ui/moving/PullDown';
import { Stroke } from '@/components/ui/moving/Stroke';
import { Touchable } from '@/components/ui/Touchable';

jest.mock('react-native-gesture-handler', () => jest.requireActual('react-native-gesture-handler'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated'));

const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const style = () => getAnimatedStyle(screen.root);
const near = (value) => expect.closeTo(value, 2);

beforeEach(async () => {
  jest.useFakeTimers();
  await wait(0);
  useReducedMotion.setState(false);
});

test.each([
  [false, 0.97],
  [true, 1],
])(
  'with reduced motion %s, a press dims, scales to %d and springs back',
  async (isStill, scale) => {
    useReducedMotion.setState(isStill);
    render(<Touchable label="Go" onPress={() => {}} style={{ opacity: 0.5 }} />);
    fireEvent(screen.root, 'pressIn');
    await wait(500);
    expect(style()).toMatchObject({ opacity: near(0.41), transform: [{ scale: near(scale) }] });
    fireEvent(screen.root, 'pressOut');
    await wait(500);
    expect(style()).toMatchObject({ opacity: near(0.5), transform: [{ scale: near(1) }] });
  },
);

test.each([
  [false, 0],
  [true, 1],
])('with reduced motion %s, an entrance goes from opacity %d to rest', async (isStill, opacity) => {
  useReducedMotion.setState(isStill);
  render(
    <FadeIn entrance="reveal">
      <Text>Oval</Text>
    </FadeIn>,
  );
  expect(style().opacity).toBe(opacity);
  await wait(700);
  expect(style()).toMatchObject({ opacity: 1, transform: [{ translateY: 0 }, { scale: 1 }] });
});

test('a stroke draws itself at a steady pace', async () => {
  render(<Stroke d="M0 0H100" length={100} from={0} share={1} duration={1000} />);
  const undrawn = () =>
    screen.UNSAFE_getByType(Path).props.jestAnimatedProps.value.strokeDashoffset;
  await wait(500);
  expect(undrawn()).toBeCloseTo(50, -1);
  await wait(600);
  expect(undrawn()).toBe(0);
});

test.each([
  [40, 0, 0],
  [40, 900, 1],
  [150, 0, 1],
  [150, -900, 0],
])(
  'a sheet pulled by %d at a speed of %d closes %d times',
  async (translationY, velocityY, times) => {
    const onClose = jest.fn();
    render(<PullDown onClose={onClose} />);
    fireGestureHandler(screen.UNSAFE_getByType(GestureDetector).props.gesture, [
      { translationY, velocityY },
    ]);
    await wait(100);
    expect(onClose).toHaveBeenCalledTimes(times);
  },
);

describe('quick taps', () => {
  let now = 0;
  const tapAfter = (milliseconds, label, pageY = 0) =>
    fireEvent.press(screen.getByLabelText(label), {
      timeStamp: (now += milliseconds),
      nativeEvent: { pageX: 0, pageY },
    });

  test.each([
    ['a double tap counts once', [[150, 'A']], 'A'],
    ['a double tap does not reach what has come under the finger', [[150, 'B']], 'A'],
    ['a tap elsewhere counts', [[150, 'B', 44]], 'AB'],
    [
      'a run of taps is not all lost',
      [
        [200, 'A'],
        [200, 'A'],
      ],
      'AA',
    ],
    [
      'a stepper takes every tap',
      [
        [900, '+'],
        [100, '+'],
        [100, '+'],
      ],
      'A+++',
    ],
  ])('%s', (_rule, taps, expected) => {
    let pressed = '';
    render(
      ['A', 'B', '+'].map((label) => (
        <Touchable
          key={label}
          label={label}
          repeats={label === '+'}
          onPress={() => (pressed += label)}
        />
      )),
    );
    for (const tap of [[1000, 'A'], ...taps]) tapAfter(...tap);
    expect(pressed).toBe(expected);
  });
});
