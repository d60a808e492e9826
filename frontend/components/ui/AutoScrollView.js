import { createContext, useImperativeHandle, useMemo, useRef } from 'react';
import { ScrollView } from 'react-native';
import { SPACING } from '../../theme';

/** `{ scrollToField, scrollToNotice }`, which take a View's ref. Null outside an AutoScrollView. */
export const AutoScrollContext = createContext(null);

/** A ScrollView whose descendants can bring an error into view, below a floating `headerHeight`. */
const AutoScrollView = ({ ref, headerHeight = 0, onLayout, children, ...props }) => {
  const scrollRef = useRef(null);
  const viewportHeightRef = useRef(0);
  useImperativeHandle(ref, () => scrollRef.current);

  const handleLayout = (event) => {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    onLayout?.(event);
  };

  const autoScroll = useMemo(() => {
    // The view's height includes its error from the next frame on.
    const scrollToView = (viewRef, getTopMargin) =>
      requestAnimationFrame(() =>
        viewRef.current?.measureLayout(
          scrollRef.current.getInnerViewRef(),
          (_x, y, _width, height) => {
            const topMargin = getTopMargin(viewportHeightRef.current - headerHeight - height);
            scrollRef.current?.scrollTo({
              y: Math.max(0, y - headerHeight - topMargin),
              animated: false,
            });
          },
        ),
      );
    return {
      // The error is at the end of its field, which can be taller than the viewport.
      scrollToField: (viewRef) =>
        scrollToView(viewRef, (freeHeight) => Math.min(0, freeHeight - SPACING.md)),
      // Centred, so that the button that caused it stays in view.
      scrollToNotice: (viewRef) =>
        scrollToView(viewRef, (freeHeight) => Math.max(0, freeHeight / 2)),
    };
  }, [headerHeight]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      {...props}
    >
      <AutoScrollContext value={autoScroll}>{children}</AutoScrollContext>
    </ScrollView>
  );
};

export default AutoScrollView;
