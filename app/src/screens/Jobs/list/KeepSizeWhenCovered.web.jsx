// In a browser the navigator gives a covered screen `display: none`. FlashList then measures its
// rows as empty and loses its place, so the screen around this element is made invisible instead.
const RULE = `[style*='display: none']:has([data-keeps-size]) {
  display: flex !important;
  visibility: hidden;
}`;

export const KeepSizeWhenCovered = () => <style data-keeps-size>{RULE}</style>;
