export const dailyReportText = {
  heading: (date: string) => `Daily report, ${date}`,
  share: 'Share report',
  shareFailed: 'Could not share the report. Try again.',
  unavailable: 'Not on this phone yet',
  noneToday: 'None today',
  attendance: {
    title: 'Attendance',
    presentAt: (time: string) => `Present at ${time}`,
  },
  visits: {
    title: 'Visits',
    none: 'None planned',
    progress: (doneCount: number, totalCount: number) =>
      `${doneCount} of ${totalCount} done`,
    skippedCount: (visitCount: number) => `${visitCount} skipped`,
    rescheduledCount: (visitCount: number) => `${visitCount} rescheduled`,
  },
  insights: {
    title: 'Insights',
    count: (insightCount: number) => `${insightCount} logged`,
  },
  stores: {
    title: 'New stores',
    count: (storeCount: number) => `${storeCount} added`,
  },
  sales: {
    title: (monthName: string) => `${monthName} so far`,
    none: 'No targets set',
    progress: (achieved: string, target: string, percent: string) =>
      `${achieved} of ${target} (${percent})`,
    withoutTarget: (achieved: string) => `${achieved}, no target set`,
    asOf: 'Sales as of',
  },
} as const;
