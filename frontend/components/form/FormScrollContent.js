import { createContext, useRef } from 'react';
import { SPACING } from '../../theme';
import ScrollContent from '../ui/ScrollContent';

export const ScrollToFieldContext = createContext(() => {});

/** A ScrollContent that brings the first field with an error into view. */
const FormScrollContent = ({ children, ...props }) => {
  const scrollRef = useRef(null);
  const viewportHeightRef = useRef(0);

  const storeViewportHeight = ({ nativeEvent }) => {
    viewportHeightRef.current = nativeEvent.layout.height;
  };

  // The error is at the end of its field, which can be taller than the viewport.
  const scrollToLayout = (_x, y, _width, height) =>
    scrollRef.current?.scrollTo({
      y: y + Math.max(0, height + SPACING.md - viewportHeightRef.current),
      animated: false,
    });

  // The field's height includes its error from the next frame on.
  const scrollToField = (viewRef) =>
    requestAnimationFrame(() =>
      viewRef.current?.measureLayout(scrollRef.current.getInnerViewRef(), scrollToLayout),
    );

  return (
    <ScrollContent ref={scrollRef} onLayout={storeViewportHeight} {...props}>
      <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
    </ScrollContent>
  );
};

export default FormScrollContent;
