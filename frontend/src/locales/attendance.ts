export const attendanceText = {
  title: 'Attendance',
  status: {
    present: 'Present',
    leave: 'Leave',
    holiday: 'Holiday',
    weekoff: 'Week-off',
  },
  markStatus: {
    present: 'Mark present',
    leave: 'Mark leave',
    holiday: 'Mark holiday',
    weekoff: 'Mark week-off',
  },
  cancelStatus: {
    leave: 'Cancel today’s leave',
    holiday: 'Cancel today’s holiday',
    weekoff: 'Cancel today’s week-off',
  },
  notMarked: 'Not marked',
  notMarkedHint: 'Choose today’s status below',
  chooseStatus: 'Today’s status',
  markedAt: (time: string) => `Marked ${time}`,
  presentSaved: 'Marked present',
  presentSavedWithoutLocation: 'Marked present, with location missing',
  dayOffSaved: (status: string) => `Today is marked as ${status}`,
  location: {
    reason:
      'Your location shows your manager where the day began. You can still mark present; it is saved as “location missing”.',
    locating: 'Finding your location…',
    skip: 'Save without location',
    ready: 'Location ready',
    searching: 'Looking for GPS signal…',
    notAsked: 'Your phone will ask to use your location',
    notFound: 'No GPS signal yet',
    savedWithPresent: 'Present saves the time and place. It cannot be undone.',
    attached: 'Location attached',
    missing: 'Location missing',
    missingHint: 'Present still counts without it',
    accuracy: (meters: number) => `Accurate to ${meters} m`,
  },
  upload: {
    pending: {
      title: 'On this phone',
      hint: 'Uploads with signal',
    },
    synced: { title: 'Uploaded', hint: 'Your manager can see it' },
    failed: { title: 'Not uploaded', hint: 'Still on this phone' },
  },
  cancelDialog: {
    message:
      'Today goes back to not marked. You can then mark present or choose another status.',
    confirm: 'Cancel entry',
    keep: 'Keep it',
  },
  monthSoFar: (month: string) => `${month} so far`,
  planAhead: 'Plan leave or week-off',
  planAheadHint: (dayCount: number) =>
    `In Calendar, up to ${dayCount} days ahead`,
} as const;
