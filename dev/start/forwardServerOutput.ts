import type { ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';

/** Prints compiler output, warnings and errors. The request log would scroll the logins and QR code away. */
export function forwardServerOutput({ stdout }: ChildProcess): void {
  if (!stdout) {
    return;
  }
  createInterface({ input: stdout }).on('line', (line) => {
    if (!line.startsWith('{"level":"log"')) {
      console.log(line);
    }
  });
}
