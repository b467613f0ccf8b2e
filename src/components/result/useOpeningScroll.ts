import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { space } from '@/constants/theme';

// The target's content loads just after the screen opens, and only then is there room to scroll.
const SETTLING_MS = 1500;

interface OpeningScroll {
  scrollRef: RefObject<ScrollView | null>;
  onHeroLayout: (event: LayoutChangeEvent) => void;
  onTargetLayout: (event: LayoutChangeEvent) => void;
}

/** Opens a screen at a view below its hero, when a link asked for that view. */
export function useOpeningScroll(isAsked: boolean): OpeningScroll {
  const scrollRef = useRef<ScrollView>(null);
  const place = useRef({ isOpening: isAsked, hero: 0, target: 0 });
  useEffect(() => {
    const timer = setTimeout(() => (place.current.isOpening = false), SETTLING_MS);
    return () => clearTimeout(timer);
  }, []);

  const follow = (change: { hero: number } | { target: number }): void => {
    const { isOpening, hero, target } = Object.assign(place.current, change);
    if (isOpening) scrollRef.current?.scrollTo({ y: hero + target - space.lg, animated: false });
  };
  return {
    scrollRef,
    onHeroLayout: ({ nativeEvent }) => follow({ hero: nativeEvent.layout.height }),
    onTargetLayout: ({ nativeEvent }) => follow({ target: nativeEvent.layout.y }),
  };
}
