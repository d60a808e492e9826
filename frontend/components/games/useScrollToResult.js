import { useRef } from 'react';
import { useTheme } from '../../theme';

/** `scrollRef` goes to a ScrollContent, and `scrollToResult` to the `onLayout` of one of its children. */
export const useScrollToResult = () => {
  const { isMotionReduced } = useTheme();
  const scrollRef = useRef(null);
  const scrollToResult = ({ nativeEvent }) =>
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced });
  return { scrollRef, scrollToResult };
};
