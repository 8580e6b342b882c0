/** The development API runs on the computer that serves the bundle. */
export function getDevApiUrl(bundleHostname: string): string {
  return `http://${bundleHostname}:${process.env.EXPO_PUBLIC_API_PORT ?? '3000'}`;
}
