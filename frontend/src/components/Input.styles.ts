import { createUseStyles } from '../theme/createUseStyles';
import { radius, sizes, spacing } from '../theme/metrics';

const INPUT_PADDING = 14;

export const useInputStyles = createUseStyles(({ colors, tones }) => ({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: INPUT_PADDING,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  // An outline thickens the border without moving the text.
  focused: {
    borderColor: colors.brandText,
    outlineColor: colors.brandText,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: {
    borderColor: tones.danger.text,
    outlineColor: tones.danger.text,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  multiline: {
    minHeight: 100,
    maxHeight: 200,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    textAlignVertical: 'top',
  },
  withButton: { paddingRight: sizes.control },
  button: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: spacing.xs,
    justifyContent: 'center',
  },
}));
