import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { SPACING } from '../theme/metrics';

/** An overflow up to this height hides only the content's bottom padding. */
const OVERFLOW_TOLERANCE = SPACING.sm;

interface ScrollOverflow {
  isOverflowing: boolean;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

/** Whether the content of the scroll view that gets `scrollViewProps` is taller than that view. */
export function useScrollOverflow(): ScrollOverflow {
  const heightsRef = useRef({ viewport: Infinity, content: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);

  const updateHeight = (name: 'viewport' | 'content', height: number): void => {
    heightsRef.current[name] = height;
    const { viewport, content } = heightsRef.current;
    setIsOverflowing(content - viewport > OVERFLOW_TOLERANCE);
  };

  return {
    isOverflowing,
    scrollViewProps: {
      onLayout: (event) => updateHeight('viewport', event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => updateHeight('content', height),
    },
  };
}
