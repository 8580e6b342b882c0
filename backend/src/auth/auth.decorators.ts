import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  SetMetadata,
} from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import { UserRole } from '../users/user.entity.js';
import type { AuthenticatedRequest } from './authenticated-user.js';

export const ACCESS_RULE_KEY = Symbol('accessRule');

export type AccessRule =
  'public' | { roles: UserRole[]; allowsTemporaryPassword: boolean };

type AccessDecorator = ClassDecorator & MethodDecorator;

function RequireSession(rule: AccessRule): AccessDecorator {
  return applyDecorators(SetMetadata(ACCESS_RULE_KEY, rule), ApiBearerAuth());
}

/** Needs no session. A handler with no access decorator is refused to everyone. */
export function Public(): AccessDecorator {
  return SetMetadata<symbol, AccessRule>(ACCESS_RULE_KEY, 'public');
}

/** Admits signed-in users who have one of `roles` and no temporary password. */
export function Roles(...roles: UserRole[]): AccessDecorator {
  return RequireSession({ roles, allowsTemporaryPassword: false });
}

/** Admits every signed-in user, including one who must still change a temporary password. */
export function AnySession(): AccessDecorator {
  return RequireSession({
    roles: Object.values(UserRole),
    allowsTemporaryPassword: true,
  });
}

export const CurrentUser = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().user,
);
