import { Injectable } from '@nestjs/common';
import { AppConfig } from '../config/app-config.js';
import type { DmsResult } from '../stores/store-submissions.service.js';

const REJECTION_STATUS = 422;

/** The body of `POST /stores`; see docs/dms.md. */
export interface DmsSubmission {
  submissionId: string;
  id: string;
  name: string;
  ownerLabel: string;
  channel: string;
  address: string;
  lat: number;
  lng: number;
  routeCode: string;
  distributorCode: string | null;
  supervisorEmail: string;
  createdAt: Date;
}

/** A numeric value is accepted, because some systems number their outlets. */
function readTextField(body: unknown, fieldName: string): string {
  const value = (body as Record<string, unknown> | null)?.[fieldName];
  const text =
    typeof value === 'string' || Number.isSafeInteger(value)
      ? String(value).trim()
      : '';
  if (text === '') {
    throw new Error(`DMS response has no ${fieldName}`);
  }
  return text;
}

/** Throws unless the response is a definite acceptance or rejection. */
export function parseDmsResponse(status: number, bodyText: string): DmsResult {
  if (status >= 200 && status < 300) {
    return { dmsCode: readTextField(JSON.parse(bodyText), 'dmsCode') };
  }
  if (status === REJECTION_STATUS) {
    return {
      rejectReason: readTextField(JSON.parse(bodyText), 'rejectReason'),
    };
  }
  throw new Error(`DMS responded with status ${status}`);
}

@Injectable()
export class DmsClient {
  constructor(private readonly config: AppConfig) {}

  async submitStore(submission: DmsSubmission): Promise<DmsResult> {
    const { dmsBaseUrl, dmsApiKey, dmsTimeoutMs } = this.config;
    const response = await fetch(`${dmsBaseUrl}/stores`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Idempotency-Key': submission.submissionId,
        ...(dmsApiKey && { 'X-API-Key': dmsApiKey }),
      },
      body: JSON.stringify(submission),
      // Following a redirect would send the API key to another address.
      redirect: 'manual',
      signal: AbortSignal.timeout(dmsTimeoutMs),
    });
    return parseDmsResponse(response.status, await response.text());
  }
}
