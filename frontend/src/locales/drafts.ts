export const draftText = {
  restored: 'Your unsaved draft is back',
  discard: 'Discard',
  discardTitle: 'Discard this draft?',
  discardMessage:
    'The text and photos that you have not saved will be removed.',
} as const;
