import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { User } from '../users/user.entity.js';

@Entity('photos')
export class Photo {
  @PrimaryColumn('uuid')
  id: string;

  @ForeignKey(() => User)
  @Column('uuid')
  userId: string;

  /** SHA-256 of the uploaded bytes, by which a repeated upload is recognised. */
  @Column('text')
  checksum: string;

  @Column('timestamptz', { default: () => 'now()' })
  createdAt: Date;
}
