import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** The offset at which a large title has mostly left the screen. */
const SCROLLED_OFFSET_Y = 28;
const SCROLL_EVENT_INTERVAL_MS = 16;

export function useIsScrolled() {
  const [isScrolled, setIsScrolled] = useState(false);

  function onScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsScrolled(event.nativeEvent.contentOffset.y > SCROLLED_OFFSET_Y);
  }

  return { isScrolled, scrollProps: { onScroll, scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS } };
}
