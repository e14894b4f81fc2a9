const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'textbox', 'searchbox'];

/** Describes each visible control whose width or height is under 44 pt. */
export function findSmallTargets(page) {
  return CONTROL_ROLES.map((role) => page.getByRole(role))
    .reduce((locator, other) => locator.or(other))
    .evaluateAll(
      (elements, minSize) =>
        elements.flatMap((element) => {
          const { width, height } = element.getBoundingClientRect();
          const name = element.ariaLabel ?? element.textContent;
          return Math.round(Math.min(width, height)) < minSize
            ? `${name}: ${width} × ${height}`
            : [];
        }),
      MIN_TARGET_SIZE,
    );
}

/** Lists each visible text that passes an edge of the viewport outside a horizontal scroll view. */
export function findOverflowingTexts(page) {
  return page.locator('[dir="auto"]').evaluateAll((elements) => {
    function isInHorizontalScrollView(element) {
      if (!element) return false;
      const { overflowX, transform } = getComputedStyle(element);
      // The schedule's header follows its scroll view with a translation.
      const isTranslated =
        transform !== 'none' && getComputedStyle(element.parentElement).overflowX === 'hidden';
      return (
        overflowX === 'auto' || isTranslated || isInHorizontalScrollView(element.parentElement)
      );
    }

    return elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < 0 || right > innerWidth;
      })
      .filter(
        (element) => !element.closest('[aria-hidden="true"]') && !isInHorizontalScrollView(element),
      )
      .map((element) => element.textContent);
  });
}
