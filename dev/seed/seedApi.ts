import type { SessionDto } from '../../frontend/src/services/api/generatedApi';
import { TEST_PASSWORD } from '../testLogins';

/** Sends `body` as JSON, or as multipart if it is FormData. Rejects unless the status is 2xx. */
export type SendRequest = <Result>(
  method: string,
  path: string,
  body?: object,
) => Promise<Result>;

export interface SeedApi {
  importRows: (type: string, rows: object[], asOf?: string) => Promise<void>;
  signIn: (email: string) => Promise<SendRequest>;
}

function createSender(
  apiUrl: string,
  headers: Record<string, string> = {},
): SendRequest {
  return async <Result>(method: string, path: string, body?: object) => {
    const response = await fetch(
      apiUrl + path,
      body instanceof FormData
        ? { method, headers, body }
        : {
            method,
            headers: { ...headers, 'Content-Type': 'application/json' },
            body: JSON.stringify(body),
          },
    );
    if (!response.ok) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${await response.text()}`,
      );
    }
    return (await response.json()) as Result;
  };
}

/** Repeats the field for an array, and omits it for null. */
export function toFormData(fields: object): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields) as [
    string,
    string | number | Blob | Blob[] | null,
  ][]) {
    for (const item of [value ?? []].flat()) {
      form.append(name, item instanceof Blob ? item : String(item));
    }
  }
  return form;
}

export function createSeedApi(
  apiUrl: string,
  integrationApiKey: string,
): SeedApi {
  const sendAsIntegration = createSender(apiUrl, {
    'X-API-Key': integrationApiKey,
  });
  return {
    importRows: (type, rows, asOf) =>
      sendAsIntegration('POST', `/integration/imports/${type}`, { rows, asOf }),
    signIn: async (email) => {
      const { token } = await createSender(apiUrl)<SessionDto>(
        'POST',
        '/auth/login',
        { email, password: TEST_PASSWORD },
      );
      return createSender(apiUrl, { Authorization: `Bearer ${token}` });
    },
  };
}
