import { AxiosError, type AxiosAdapter } from 'axios';
import type {
  ChangePasswordDto,
  ErrorCode,
  SessionDto,
  SignInDto,
  UserDto,
} from '../../../frontend/src/services/api/generatedApi';
import type {
  RecordType,
  ServerRecord,
} from '../../../frontend/src/services/sync/recordTypes';
import { buildCompany, buildUser } from './builders';
import {
  createErrorResponse,
  parseRequest,
  type FakeRequest,
  type FakeResponse,
} from './fakeHttp';
import { FakeRecordTable } from './FakeRecordTable';
import { createEmptyData, handleReadRequest } from './readEndpoints';
import { handleRecordRequest } from './recordEndpoints';

export const FAKE_PASSWORD = 'correct-password';

/** The first matching fault applies to a request. */
export interface Fault {
  /** Matches this path and the paths below it. Default: every path. */
  path?: string;
  method?: string;
  isMatch?: (request: FakeRequest) => boolean;
  /** The number of requests to affect. Default: all of them. */
  count?: number;

  /** Answers with this status without processing the request. */
  status?: number;
  code?: ErrorCode;
  body?: unknown;
  headers?: Record<string, string>;
  /** Causes a network error, before or after the server processes the request. */
  drop?: 'request' | 'response';
  /** Delays the response; the request is processed at once. */
  delayMs?: number;
}

/** A small in-memory API behind an axios adapter. */
export class FakeApiServer {
  /** The default account. */
  user = buildUser();
  otherUsers: UserDto[] = [];
  company = buildCompany();
  /** The password of every account. */
  password = FAKE_PASSWORD;
  readonly data = createEmptyData();
  readonly requests: FakeRequest[] = [];

  private faults: Fault[] = [];
  private tokenCount = 0;
  private readonly userIdsByToken = new Map<string, string>();
  private readonly etagsByBody = new Map<string, string>();
  private readonly tables = {
    attendance: new FakeRecordTable('attendance'),
    visit: new FakeRecordTable('visit'),
    insight: new FakeRecordTable('insight'),
    store: new FakeRecordTable('store'),
  };

  readonly adapter: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    this.requests.push(request);
    const { status, code, drop, delayMs, ...fault } = this.takeFault(request);

    let response: FakeResponse | null = null;
    if (status) {
      response = { ...createErrorResponse(status, code), ...fault };
    } else if (drop !== 'request') {
      response = this.handleRequest(request);
    }
    const encodedResponse = response && this.encodeResponse(request, response);
    if (delayMs) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    if (!encodedResponse || drop) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    request.status = encodedResponse.status;
    return { ...encodedResponse, statusText: '', config };
  };

  addFault(fault: Fault): void {
    this.faults.push({ ...fault });
  }

  clearFaults(): void {
    this.faults = [];
  }

  /** Inserts or replaces records of the default account. */
  addRecords<Type extends RecordType>(
    type: Type,
    records: readonly ServerRecord<Type>[],
  ): void {
    records.forEach((record) =>
      this.tables[type].putRecord({ ...record, userId: this.user.id }),
    );
  }

  /** Leaves out tombstones. */
  getRecords<Type extends RecordType>(
    type: Type,
    userId = this.user.id,
  ): ServerRecord<Type>[] {
    return this.tables[type]
      .listRecords(userId)
      .filter(({ deletedAt }) => !deletedAt) as ServerRecord<Type>[];
  }

  createSession(user = this.user): SessionDto {
    this.tokenCount += 1;
    const token = `token-${this.tokenCount}`;
    this.userIdsByToken.set(token, user.id);
    return {
      token,
      expiresAt: '2100-01-01T00:00:00Z',
      user,
      company: this.company,
    };
  }

  revokeTokens(): void {
    this.userIdsByToken.clear();
  }

  private takeFault(request: FakeRequest): Fault {
    const fault = this.faults.find(
      ({ path = '', method = request.method, isMatch, count }) =>
        `${request.path}/`.startsWith(`${path}/`) &&
        method.toUpperCase() === request.method &&
        count !== 0 &&
        (isMatch?.(request) ?? true),
    );
    if (fault?.count) {
      fault.count -= 1;
    }
    return fault ?? {};
  }

  private handleRequest(request: FakeRequest): FakeResponse {
    const users = [this.user, ...this.otherUsers];
    if (request.path === '/health') {
      return { status: 200, body: { status: 'ok' } };
    }
    if (request.path === '/auth/login') {
      const { email, password } = request.body as SignInDto;
      const account = users.find((user) => user.email === email.toLowerCase());
      return account && password === this.password
        ? { status: 200, body: this.createSession(account) }
        : createErrorResponse(401, 'INVALID_CREDENTIALS');
    }
    const user = users.find(
      ({ id }) => id === this.userIdsByToken.get(request.token ?? ''),
    );
    if (!user) {
      return createErrorResponse(401);
    }
    return (
      this.handleSessionRequest(user, request) ??
      handleRecordRequest(this.tables, user.id, request) ??
      handleReadRequest(this.data, request) ??
      createErrorResponse(404)
    );
  }

  private handleSessionRequest(
    user: UserDto,
    { path, body, token }: FakeRequest,
  ): FakeResponse | null {
    switch (path) {
      case '/auth/refresh':
        return { status: 200, body: this.createSession(user) };
      case '/auth/logout':
        this.userIdsByToken.delete(token ?? '');
        return { status: 204, body: '' };
      case '/auth/password':
        return this.changePassword(user, body as ChangePasswordDto);
      default:
        return user.mustChangePassword
          ? createErrorResponse(403, 'PASSWORD_CHANGE_REQUIRED')
          : null;
    }
  }

  private changePassword(
    user: UserDto,
    { currentPassword, newPassword }: ChangePasswordDto,
  ): FakeResponse {
    if (currentPassword !== this.password) {
      return createErrorResponse(422, 'INCORRECT_PASSWORD');
    }
    this.password = newPassword;
    user.mustChangePassword = false;
    this.revokeTokens();
    return { status: 200, body: this.createSession(user) };
  }

  /** Serialises the body, and answers 304 to a GET whose ETag is current. */
  private encodeResponse(
    request: FakeRequest,
    { status, body, headers = {} }: FakeResponse,
  ): { status: number; data: string; headers: Record<string, string> } {
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    if (request.method !== 'GET' || status !== 200) {
      return { status, data, headers };
    }
    const etag = this.etagsByBody.get(data) ?? `"${this.etagsByBody.size}"`;
    this.etagsByBody.set(data, etag);
    return request.etag === etag
      ? { status: 304, data: '', headers: { ...headers, etag } }
      : { status, data, headers: { ...headers, etag } };
  }
}
