import { FormerAssignment } from '../assignments/former-assignment.entity.js';
import { TerritorySnapshot } from '../assignments/territory-snapshot.entity.js';
import { Attendance } from '../attendance/attendance.entity.js';
import { Session } from '../auth/session.entity.js';
import { SignInAttempt } from '../auth/sign-in-attempt.entity.js';
import { Distributor } from '../distributors/distributor.entity.js';
import { Order } from '../distributors/order.entity.js';
import { Insight } from '../insights/insight.entity.js';
import { Photo } from '../photos/photo.entity.js';
import { EarlyTombstone } from '../records/early-tombstone.entity.js';
import { Retailer } from '../retailers/retailer.entity.js';
import { Route } from '../routes/route.entity.js';
import { SalesmanActivity } from '../salesmen/salesman-activity.entity.js';
import { Salesman } from '../salesmen/salesman.entity.js';
import { Stockist } from '../stockists/stockist.entity.js';
import { Store } from '../stores/store.entity.js';
import { Target } from '../targets/target.entity.js';
import { User } from '../users/user.entity.js';
import { Visit } from '../visits/visit.entity.js';

export const ENTITIES = [
  Attendance,
  Distributor,
  EarlyTombstone,
  FormerAssignment,
  Insight,
  Order,
  Photo,
  Retailer,
  Route,
  Salesman,
  SalesmanActivity,
  Session,
  SignInAttempt,
  Stockist,
  Store,
  Target,
  TerritorySnapshot,
  User,
  Visit,
];
