import { Controller, Get } from '@nestjs/common';
import { expect, it, onTestFinished } from 'vitest';
import { startTestServer, useTestServer } from './support/test-server.js';
import { createManager, createSupervisor } from './support/users.js';

@Controller('undeclared')
class UndeclaredController {
  @Get()
  getValue(): string {
    return 'value';
  }
}

const server = useTestServer();

it.each([
  ['supervisor', createSupervisor],
  ['manager', createManager],
])(
  'denies a %s a handler that declares no access rule',
  async (_role, createUser) => {
    const extendedServer = await startTestServer(server.environment, [
      UndeclaredController,
    ]);
    onTestFinished(() => extendedServer.app.close());
    const user = await createUser(extendedServer);

    const response = await user.http.get('/undeclared');

    expect(response).toMatchObject({
      status: 403,
      body: { code: 'FORBIDDEN' },
    });
  },
);
