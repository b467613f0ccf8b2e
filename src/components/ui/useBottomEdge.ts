import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { useTheme } from './theme';

type EdgeProps = Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange' | 'style'>;

/** For a scroller above a footer: a line between them shows that the content runs on beneath. */
export function useBottomEdge(): EdgeProps {
  const { colors } = useTheme();
  const heights = useRef({ frame: Infinity, content: 0 });
  const [overflows, setOverflows] = useState(false);
  const measure = (part: 'frame' | 'content', height: number): void => {
    heights.current[part] = Math.round(height);
    setOverflows(heights.current.content > heights.current.frame);
  };
  return {
    onLayout: ({ nativeEvent }) => measure('frame', nativeEvent.layout.height),
    onContentSizeChange: (_, height) => measure('content', height),
    style: overflows && { borderBottomWidth: 1, borderColor: colors.hairline },
  };
}
