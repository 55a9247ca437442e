import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Animated } from 'react-native';

const DURATION_MS = 140;

interface SlideInProps {
  /** The distance that the children travel when they mount. 0 shows them in place. */
  distance: number;
}

/** Slides a new first row down into a list, pushing the others ahead of it. */
export function SlideIn({ distance, children }: PropsWithChildren<SlideInProps>): ReactNode {
  const [isAnimated] = useState(distance > 0);
  const [marginTop] = useState(() => new Animated.Value(0 - distance));

  useEffect(() => {
    if (!isAnimated) return;
    // The native driver cannot animate layout.
    const animation = Animated.timing(marginTop, {
      toValue: 0,
      duration: DURATION_MS,
      useNativeDriver: false,
    });
    animation.start();
    return animation.stop;
  }, [isAnimated, marginTop]);

  return <Animated.View style={{ marginTop }}>{children}</Animated.View>;
}
