export const overviewText = {
  kpis: {
    target: { label: 'Target', caption: (fraction: string) => fraction },
    coverage: {
      label: 'Coverage',
      caption: (fraction: string) => `${fraction} retailers visited`,
    },
    attendance: {
      label: 'Attendance',
      caption: (fraction: string) => `${fraction} working days`,
    },
    planAdherence: {
      label: 'Plan kept',
      caption: (fraction: string) => `${fraction} visits due`,
    },
    retailersBilled: {
      label: 'Retailers billed',
      caption: (fraction: string) => `${fraction} ordered this month`,
    },
    productiveCalls: {
      label: 'Productive calls',
      caption: (fraction: string) => `${fraction} salesman calls`,
    },
  },
  fraction: (numerator: string, denominator: string) =>
    `${numerator} of ${denominator}`,
  ownFigure: {
    supervisor: (percent: string) => `You: ${percent}`,
    manager: (percent: string) => `Your team: ${percent}`,
  },
  supervisors: 'Supervisors',
  supervisorOrder: 'Lowest target % first',
  openSupervisor: 'See their day and targets',
} as const;
