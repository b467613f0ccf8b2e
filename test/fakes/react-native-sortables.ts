import { createElement, Fragment } from 'react';

// The library needs more of Reanimated than its mock has. Browser tests drag the real thing.

const Grid = ({ data, renderItem }) =>
  data.map((item, index) => createElement(Fragment, { key: item.id }, renderItem({ item, index })));

export const useItemContext = () => ({ activationAnimationProgress: { get: () => 0 } });

const Wrapper = ({ children }) => children;

export default { Grid, Handle: Wrapper, Touchable: Wrapper };
