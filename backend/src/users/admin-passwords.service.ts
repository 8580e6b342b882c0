import { randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, IsNull } from 'typeorm';
import { setUserPassword } from '../auth/credentials.js';
import { normalizeEmail } from './normalize-email.js';
import { User } from './user.entity.js';

// Easy to type on a phone and to read aloud: no capitals, and none of i, l, o, 0 and 1.
const PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

export interface IssuedPassword {
  user: User;
  password: string;
}

function generateTemporaryPassword(): string {
  return 'xxxx-xxxx-xxxx'.replace(
    /x/g,
    () => PASSWORD_ALPHABET[randomInt(PASSWORD_ALPHABET.length)],
  );
}

@Injectable()
export class AdminPasswordsService {
  constructor(private readonly dataSource: DataSource) {}

  async setPassword(email: string, password: string): Promise<void> {
    const [user] = await this.getUsersByEmail([email]);
    await this.storePasswords([{ user, password }], { isTemporary: false });
  }

  /** Issues temporary passwords to `emails` or, when that is empty, to every active user without a password. */
  async resetPasswords(emails: string[]): Promise<IssuedPassword[]> {
    const users =
      emails.length > 0
        ? await this.getUsersByEmail(emails)
        : await this.dataSource.manager.find(User, {
            where: { isActive: true, passwordHash: IsNull() },
            order: { email: 'ASC' },
          });
    const passwords = users.map((user) => ({
      user,
      password: generateTemporaryPassword(),
    }));
    await this.storePasswords(passwords, { isTemporary: true });
    return passwords;
  }

  private async getUsersByEmail(emails: string[]): Promise<User[]> {
    const users = await this.dataSource.manager.find(User, {
      where: { email: Any(emails.map(normalizeEmail)) },
      order: { email: 'ASC' },
    });
    const knownEmails = new Set(users.map(({ email }) => email));
    const unknownEmails = emails.filter(
      (email) => !knownEmails.has(normalizeEmail(email)),
    );
    if (unknownEmails.length > 0) {
      throw new Error(`No user has the email ${unknownEmails.join(', ')}`);
    }
    return users;
  }

  private storePasswords(
    passwords: IssuedPassword[],
    options: { isTemporary: boolean },
  ): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      for (const { user, password } of passwords) {
        await setUserPassword(manager, user.id, password, options);
      }
    });
  }
}
