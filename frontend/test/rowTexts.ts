import { screen, within } from '@testing-library/react-native';
import { NO_BREAK_SPACE } from '../src/utils/text';

/** Excludes icons, which are text in the private use area. */
const READABLE_TEXT = /[^\ue000-\uf8ff]/;

/** Returns the visible texts of each row with `testID`, in mount order. */
export function listRowTexts(testID: string) {
  return screen.queryAllByTestId(testID).map((row) =>
    within(row)
      .getAllByText(READABLE_TEXT)
      .map((text) =>
        text.children
          .filter((child) => typeof child === 'string')
          .join('')
          .replaceAll(NO_BREAK_SPACE, ' '),
      ),
  );
}
