import { TextInput } from 'react-native';

function hasScrollableAncestor(element: Element | null): boolean {
  if (!element) {
    return false;
  }
  return (
    /auto|scroll/.test(getComputedStyle(element).overflow) ||
    hasScrollableAncestor(element.parentElement)
  );
}

/** Supplies native behaviour that react-native-web lacks. */
export function installPolyfills(): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.activeElement,
  });

  // A reorderable list disables scrolling during a drag; the browser would then cancel the touch.
  document.addEventListener(
    'touchmove',
    (event) => {
      if (event.cancelable && !hasScrollableAncestor(event.target as Element)) {
        event.preventDefault();
      }
    },
    { passive: false },
  );
}
