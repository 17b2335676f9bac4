/**
 * Runs in the page. Returns a description of each word that is split across lines, or that is outside
 * the window and in no container that scrolls that way.
 */
export function findTextDefects() {
  // A longer word, such as an e-mail address or a very long surname, may be split.
  const MAX_UNSPLIT_WORD_LENGTH = 14;

  function hasScrollingAncestor(element, overflowProperty) {
    return (
      element !== null &&
      (getComputedStyle(element)[overflowProperty] === 'auto' ||
        hasScrollingAncestor(element.parentElement, overflowProperty))
    );
  }

  function findWordDefect(textNode, { 0: word, index }) {
    const range = new Range();
    range.setStart(textNode, index);
    range.setEnd(textNode, index + word.length);
    const { left, right, top, bottom } = range.getBoundingClientRect();
    const lineTops = new Set([...range.getClientRects()].map(line => line.top));
    const element = textNode.parentElement;

    if (lineTops.size > 1 && word.length <= MAX_UNSPLIT_WORD_LENGTH) {
      return `split across lines: ${word}`;
    }
    const isUnreachable =
      ((left < 0 || right > innerWidth) &&
        !hasScrollingAncestor(element, 'overflowX')) ||
      ((top < 0 || bottom > innerHeight) &&
        !hasScrollingAncestor(element, 'overflowY'));
    // `numberOfLines` ends the text with an ellipsis on purpose.
    const isTruncated = getComputedStyle(element).textOverflow === 'ellipsis';
    return isUnreachable && !isTruncated ? `outside the window: ${word}` : null;
  }

  return [...document.querySelectorAll('div, span, h1')]
    .filter(element =>
      element.checkVisibility({
        opacityProperty: true,
        visibilityProperty: true,
      }),
    )
    .flatMap(element => [...element.childNodes])
    .filter(node => node.nodeType === Node.TEXT_NODE)
    .flatMap(textNode =>
      [...textNode.data.matchAll(/[^\s/–-]+/g)].map(match =>
        findWordDefect(textNode, match),
      ),
    )
    .filter(Boolean);
}
