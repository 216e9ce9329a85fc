/**
 * On a phone an inactive screen keeps its layout. In a browser react-native-screens gives it
 * `display: none`, so FlashList measures each row as 0 high and mounts the whole list.
 */
export function preserveInactiveScreenLayout(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(
    'div[style*="display: none"] { display: flex !important; visibility: hidden }',
  );
  document.adoptedStyleSheets.push(styleSheet);
}
