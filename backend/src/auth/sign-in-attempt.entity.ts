import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Attempt counters shared by all instances. rate-limiter-flexible fixes the columns and their order. */
@Entity('sign_in_attempts')
export class SignInAttempt {
  @PrimaryColumn('varchar', { length: 255 })
  key: string;

  @Column('integer', { default: 0 })
  points: number;

  /** Unix time in milliseconds. */
  @Column('bigint', { nullable: true })
  expire: string | null;
}
