/** react-native-web focuses a modal's scroll view when it opens. A phone draws no outline around it. */
export function hideScrollViewOutline() {
  const sheet = new CSSStyleSheet();
  sheet.insertRule('[aria-modal] div[tabindex]:not([role]) { outline: none }');
  document.adoptedStyleSheets.push(sheet);
}
