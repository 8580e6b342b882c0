export const datePickerText = {
  weekdayInitials: ['M', 'T', 'W', 'T', 'F', 'S', 'S'],
  selected: 'Selected',
  chooseDate: 'Choose a date',
} as const;
