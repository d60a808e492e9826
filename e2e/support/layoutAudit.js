// Playwright serializes these functions and runs them in the page, so they share no variables.

/** Returns the open sheet, or else the whole page. */
const getActiveRoot = () =>
  [...document.querySelectorAll('[aria-modal="true"]')].pop() ?? document.body;

/** Returns a message for each text below `root` that is shortened or outside its containers. */
const findClippedTexts = (root) => {
  const TOLERANCE = 2;
  const isScrollable = (overflow) => ['auto', 'scroll'].includes(overflow);

  const overflowsAxis = (element, rectangle, [overflowProperty, start, end]) => {
    for (let ancestor = element; ancestor !== root; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      if (isScrollable(style[overflowProperty])) {
        return false;
      }
      const bounds = ancestor.getBoundingClientRect();
      const isOutside =
        rectangle[start] < bounds[start] - TOLERANCE || rectangle[end] > bounds[end] + TOLERANCE;
      if (isOutside && style.display !== 'contents') {
        return true;
      }
      // A badge may overhang its parent on purpose.
      if (style.position === 'absolute') {
        return false;
      }
    }
    return false;
  };

  const isClipped = (element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    const halfLineHeight = range.getClientRects()[0].height / 2;
    return (
      element.scrollHeight > element.clientHeight + halfLineHeight ||
      element.scrollWidth > element.clientWidth + TOLERANCE ||
      overflowsAxis(element, element.getBoundingClientRect(), ['overflowX', 'left', 'right']) ||
      overflowsAxis(element, element.getBoundingClientRect(), ['overflowY', 'top', 'bottom'])
    );
  };

  // react-native-web gives `dir` to each Text that is not nested in another.
  return [...root.querySelectorAll('[dir="auto"]:not(input, textarea)')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter((element) => element.textContent.trim() !== '' && isClipped(element))
    .map((element) => `Text is clipped: "${element.textContent.slice(0, 60)}"`);
};

/** Returns a message for each control below `root` that lacks a role, a label or a target size. */
const findInvalidControls = (root) => {
  const MIN_TARGET_SIZE = 44;
  const normalizeText = (text) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

  const findProblem = (control) => {
    const isInlineLink = getComputedStyle(control).display === 'inline';
    const label = normalizeText(control.ariaLabel ?? (isInlineLink ? control.textContent : ''));
    const visibleTexts = [...control.querySelectorAll('[dir="auto"]')]
      .map((text) => normalizeText(text.textContent))
      .filter(Boolean);
    if (!control.role && !control.matches('input, textarea')) {
      return 'has no role';
    }
    if (!label) {
      return 'has no label';
    }
    if (visibleTexts.length > 0 && !visibleTexts.some((text) => label.includes(text))) {
      return 'has a label without its visible text';
    }
    const isSmall = Math.min(control.offsetWidth, control.offsetHeight) < MIN_TARGET_SIZE;
    return isSmall && !isInlineLink ? `is smaller than ${MIN_TARGET_SIZE} points` : null;
  };

  return [...root.querySelectorAll('button, input, textarea, [tabindex="0"]')]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .filter(findProblem)
    .map(
      (control) => `Control ${findProblem(control)}: "${control.ariaLabel ?? control.textContent}"`,
    );
};

/** Returns a message for each enabled control below `root` that no scrolling brings under a finger. */
const findUnreachableControls = (root) => {
  const scrollPositions = [...root.querySelectorAll('*')].map((element) => [
    element,
    element.scrollLeft,
    element.scrollTop,
  ]);

  const isReachable = (control) => {
    control.scrollIntoView({ block: 'center', inline: 'center', behavior: 'instant' });
    // scrollIntoView also moves containers that a finger cannot scroll.
    for (let ancestor = control.parentElement; ancestor; ancestor = ancestor.parentElement) {
      if (
        ancestor.scrollTop > control.offsetHeight &&
        getComputedStyle(ancestor).overflowY === 'hidden'
      ) {
        return false;
      }
    }
    return [...control.getClientRects()].some(({ x, y, width, height }) =>
      control.contains(document.elementFromPoint(x + width / 2, y + height / 2)),
    );
  };

  const messages = [...root.querySelectorAll('button:enabled, input, textarea, [tabindex="0"]')]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .filter((control) => !isReachable(control))
    .map((control) => `Control is unreachable: "${control.ariaLabel ?? control.textContent}"`);
  scrollPositions.forEach(([element, left, top]) =>
    Object.assign(element, { scrollLeft: left, scrollTop: top }),
  );
  return messages;
};

/** Resolves to the layout problems of the visible screen. Only large text may not be shortened. */
const auditLayout = async (page, { isLargeText }) => {
  const root = await page.evaluateHandle(getActiveRoot);
  const messages = [
    ...(isLargeText ? await root.evaluate(findClippedTexts) : []),
    ...(await root.evaluate(findInvalidControls)),
    ...(await root.evaluate(findUnreachableControls)),
  ];
  return [...new Set(messages)];
};

module.exports = { auditLayout };
