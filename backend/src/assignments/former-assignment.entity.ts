import { Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { User } from '../users/user.entity.js';

/**
 * A route, retailer or stockist that has been reassigned from the user. The
 * user's records may still name it, because a phone can be offline for days.
 */
@Entity('former_assignments')
export class FormerAssignment {
  @ForeignKey(() => User)
  @PrimaryColumn('uuid')
  userId: string;

  @PrimaryColumn('uuid')
  recordId: string;
}
