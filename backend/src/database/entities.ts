import { Attendance } from '../attendance/attendance.entity.js';
import { Session } from '../auth/session.entity.js';
import { SignInAttempt } from '../auth/sign-in-attempt.entity.js';
import { Insight } from '../insights/insight.entity.js';
import { Photo } from '../photos/photo.entity.js';
import { EarlyTombstone } from '../records/early-tombstone.entity.js';
import { User } from '../users/user.entity.js';
import { Visit } from '../visits/visit.entity.js';

export const ENTITIES = [
  Attendance,
  EarlyTombstone,
  Insight,
  Photo,
  Session,
  SignInAttempt,
  User,
  Visit,
];
