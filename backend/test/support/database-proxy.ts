import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP proxy in front of a test database. Stopping it looks like a database shutdown to its clients. */
export class DatabaseProxy {
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer((socket) =>
    this.forwardConnection(socket),
  );
  private port = 0;

  constructor(private readonly databaseUrl: string) {}

  get url(): string {
    const url = new URL(this.databaseUrl);
    url.host = `127.0.0.1:${this.port}`;
    return url.href;
  }

  /** Listens on a free port at first, and on the same port after a stop. */
  async start(): Promise<void> {
    await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
    this.port = (this.server.address() as AddressInfo).port;
  }

  async stop(): Promise<void> {
    this.server.close();
    this.sockets.forEach((socket) => socket.destroy());
    await once(this.server, 'close');
  }

  private forwardConnection(socket: Socket): void {
    const { hostname, port } = new URL(this.databaseUrl);
    this.sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () =>
      this.sockets.delete(socket),
    );
  }
}
