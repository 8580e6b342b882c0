export const settingsText = {
  title: 'Settings',
  appearance: 'Appearance',
  theme: { system: 'System', light: 'Light', dark: 'Dark' },
  permissions: 'Permissions',
  location: 'Location',
  locationHint: 'Attendance and distances',
  camera: 'Camera',
  cameraHint: 'For photos',
  access: {
    granted: 'Allowed',
    denied: 'Not allowed',
    undetermined: 'Not asked',
    servicesOff: 'Switched off',
  },
  account: 'Account',
  version: (version: string) => `Beatbook ${version}`,
} as const;
