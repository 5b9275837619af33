/** Runs in the page. Returns one description for each layout rule that a rendered element breaks. */
export function findLayoutProblems() {
  const MIN_TARGET_HEIGHT = 48;
  const MIN_SCROLL_AREA_FRACTION = 0.45;
  const TOLERANCE = 1;
  // A longer word, an email or a URL can be wider than the screen, so it may break anywhere.
  const WORD_PATTERN = /(?<!\S)[\p{L}\d’:]{1,14}(?=[.,?!]?(\s|$))/gu;
  const CONTROL_SELECTOR =
    'button, a[href], input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox]';

  const root = document.querySelector('[aria-modal=true]') ?? document.body;
  const elements = [...root.querySelectorAll('*')].filter((element) => element.checkVisibility());
  const problems = new Set<string>();
  const reportProblem = (problem: string, element: Element) =>
    problems.add(`${problem}: "${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`);

  const isScrollArea = (element: Element) => /auto|scroll/.test(getComputedStyle(element).overflowY);
  const scrollArea = elements.find((element) => element.tagName === 'DIV' && isScrollArea(element));
  const isScrolledToEnd =
    scrollArea && scrollArea.scrollTop + scrollArea.clientHeight >= scrollArea.scrollHeight - TOLERANCE;
  const controls = elements.filter((element) => element.matches(CONTROL_SELECTOR));
  const floatingBox = controls
    .find((control) => control.tagName === 'BUTTON' && getComputedStyle(control).position === 'absolute')
    ?.getBoundingClientRect();

  const checkText = (node: Text, element: Element) => {
    const range = new Range();
    for (const { 0: word, index } of node.data.matchAll(WORD_PATTERN)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = [...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top);
      if (new Set(lineTops).size > 1) reportProblem(`Line break inside "${word}"`, element);
    }

    const box = element.getBoundingClientRect();
    // Chromium counts the ellipsis of `numberOfLines` as overflow.
    const hasLineLimit = getComputedStyle(element).webkitLineClamp !== 'none';
    if (!hasLineLimit && element.scrollWidth > element.clientWidth + TOLERANCE)
      reportProblem('Text is wider than its box', element);
    let canScroll = getComputedStyle(element).display === 'inline';
    for (
      let ancestor = element.parentElement;
      ancestor && ancestor !== root;
      ancestor = ancestor.parentElement
    ) {
      const bounds = ancestor.getBoundingClientRect();
      if (getComputedStyle(ancestor).display === 'contents') continue;
      canScroll ||= isScrollArea(ancestor);
      if (box.left < bounds.left - TOLERANCE || box.right > bounds.right + TOLERANCE) {
        if (getComputedStyle(ancestor).overflowX !== 'visible' || controls.includes(ancestor))
          reportProblem('Text overflows horizontally', element);
      }
      if (!canScroll && (box.top < bounds.top - TOLERANCE || box.bottom > bounds.bottom + TOLERANCE))
        reportProblem('Text overflows vertically', element);
    }

    range.selectNode(node);
    const { right, bottom } = range.getBoundingClientRect();
    if (
      floatingBox &&
      !hasLineLimit &&
      isScrolledToEnd &&
      scrollArea.contains(node) &&
      right > floatingBox.left &&
      bottom > floatingBox.top
    )
      reportProblem('Text cannot scroll clear of the floating button', element);
  };

  for (const element of elements) {
    for (const node of element.childNodes)
      if (node instanceof Text && node.data.trim()) checkText(node, element);
  }

  for (const control of controls) {
    // A switch has the platform's size, and the label beside it toggles it too.
    const target = (control.role === 'switch' && control.parentElement?.previousElementSibling) || control;
    const { height, left, right } = target.getBoundingClientRect();
    if (Math.round(height) < MIN_TARGET_HEIGHT) reportProblem(`Control is ${height} high`, control);
    if (left < -TOLERANCE || right > innerWidth + TOLERANCE) reportProblem('Control is off screen', control);
  }

  if (document.documentElement.scrollWidth > innerWidth) problems.add('The page scrolls horizontally');
  if (
    scrollArea &&
    scrollArea.clientHeight < Math.min(scrollArea.scrollHeight, innerHeight * MIN_SCROLL_AREA_FRACTION)
  )
    problems.add(`The fixed bars leave a height of ${scrollArea.clientHeight} for the content`);
  return [...problems];
}
