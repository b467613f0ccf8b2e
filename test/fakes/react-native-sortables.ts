import { createElement, Fragment } from 'react';

// The library needs more of Reanimated than its mock has. Browser tests drag the real thing.

// A real animated ref can also be called, which is how the grid is given the page to scroll.
jest.requireMock('react-native-reanimated').useAnimatedRef = () => () => {};

const Grid = ({ data, renderItem }) =>
  data.map((item, index) => createElement(Fragment, { key: item.id }, renderItem({ item, index })));

export const useItemContext = () => ({ activationAnimationProgress: { get: () => 0 } });

const Wrapper = ({ children }) => children;

export default { Grid, Handle: Wrapper, Touchable: Wrapper };
