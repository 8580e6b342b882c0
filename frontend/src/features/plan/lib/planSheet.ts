import type { VisitParty } from '../../../domain/visits/createPlannedVisit';
import type { LocalVisit } from '../../../services/sync/recordTypes';

/** The sheet that is open on the Journey Plan. */
export type PlanSheet =
  | { type: 'menu' | 'visitedNow' }
  | { type: 'add'; party: VisitParty | null }
  | {
      type: 'actions' | 'edit' | 'skip' | 'reschedule' | 'deleteSeries';
      visit: LocalVisit;
    }
  | { type: 'moveRemaining' | 'extendSeries'; visits: LocalVisit[] };

export type OpenSheet = (sheet: PlanSheet) => void;
