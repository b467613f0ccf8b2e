import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { space } from '@/constants/theme';

// The target's content loads just after the screen opens, and only then is there room to scroll.
const SETTLING_MS = 1500;

interface ScrollTarget {
  scrollRef: RefObject<ScrollView | null>;
  scrollToTarget: (animated: boolean) => void;
  onHeroLayout: (event: LayoutChangeEvent) => void;
  onTargetLayout: (event: LayoutChangeEvent) => void;
}

/** Scrolls to a view below a screen's hero, and opens there when a link asked for it. */
export function useScrollTarget(isAsked: boolean): ScrollTarget {
  const scrollRef = useRef<ScrollView>(null);
  const place = useRef({ isOpening: isAsked, hero: 0, target: 0 });
  useEffect(() => {
    const timer = setTimeout(() => (place.current.isOpening = false), SETTLING_MS);
    return () => clearTimeout(timer);
  }, []);

  const scrollToTarget = (animated: boolean): void =>
    scrollRef.current?.scrollTo({
      y: place.current.hero + place.current.target - space.lg,
      animated,
    });
  const follow = (change: { hero: number } | { target: number }): void => {
    if (Object.assign(place.current, change).isOpening) scrollToTarget(false);
  };
  return {
    scrollRef,
    scrollToTarget,
    onHeroLayout: ({ nativeEvent }) => follow({ hero: nativeEvent.layout.height }),
    onTargetLayout: ({ nativeEvent }) => follow({ target: nativeEvent.layout.y }),
  };
}
