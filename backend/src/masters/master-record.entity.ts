import { Column, PrimaryGeneratedColumn } from 'typeorm';

/** Columns shared by the master data that the back office imports by code. */
export abstract class MasterRecord {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  /** The first spelling that was imported. */
  @Column('text')
  code: string;

  /** `normalizeCode(code)`. */
  @Column('text', { unique: true })
  codeKey: string;

  @Column('text')
  name: string;

  @Column('boolean', { default: true })
  isActive: boolean;
}
