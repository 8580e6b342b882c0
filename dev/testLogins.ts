export const TEST_PASSWORD = 'beatbook-demo';

export const TEST_LOGINS = {
  supervisor: { email: 'supervisor@example.com', password: TEST_PASSWORD },
  manager: { email: 'manager@example.com', password: TEST_PASSWORD },
} as const;

export type TestRole = keyof typeof TEST_LOGINS;
