import type { Request } from 'express';
import type { UserRole } from '../users/user.entity.js';

export interface AuthenticatedUser {
  id: string;
  role: UserRole;
  region: string;
  managerId: string | null;
  mustChangePassword: boolean;
  sessionId: string;
}

export interface AuthenticatedRequest extends Request {
  user: AuthenticatedUser;
}
