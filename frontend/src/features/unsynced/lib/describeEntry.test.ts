import {
  buildLocalRecord,
  buildServerRecord,
} from '../../../../../dev/fakes/api/builders';
import { applySave } from '../../../services/sync/localTransitions';
import type { LocalChange } from '../../../services/sync/recordEntry';
import type { RecordType } from '../../../services/sync/recordTypes';
import {
  applyDownload,
  updateChange,
} from '../../../services/sync/serverTransitions';
import { describeEntry, isDiscardable } from './describeEntry';

function buildEditedEntry(type: RecordType, change: Partial<LocalChange>) {
  const syncedEntry = applyDownload(type, undefined, buildServerRecord(type));
  return updateChange(applySave(syncedEntry, buildLocalRecord(type)), change);
}

it.each<[RecordType, Partial<LocalChange>, string]>([
  ['attendance', {}, 'Present'],
  ['visit', {}, 'Visit planned'],
  ['visit', { changedFields: ['slot'] }, 'Moved to stop 1'],
  ['visit', { isDeleted: true }, 'Visit deleted'],
  ['insight', { isDeleted: true }, 'Insight deleted'],
  ['store', {}, 'Store edited'],
])('summarises %s with change %j as "%s"', (type, change, expectedSummary) => {
  expect(describeEntry(buildEditedEntry(type, change)).summary).toBe(
    expectedSummary,
  );
});

it('offers no edit for a store that the DMS already has', () => {
  const entry = buildEditedEntry('store', {
    failure: { code: 'STORE_HANDED_OVER', status: 422, message: '' },
  });

  expect(describeEntry(entry).editLink).toBeNull();
});

it.each<[RecordType, Partial<LocalChange>, boolean]>([
  ['attendance', {}, false],
  ['attendance', { syncState: 'failed' }, true],
  ['visit', {}, false],
  ['insight', {}, true],
  ['insight', { isDeleted: true }, false],
])(
  'returns isDiscardable for %s with change %j as %p',
  (type, change, expected) => {
    expect(isDiscardable(buildEditedEntry(type, change))).toBe(expected);
  },
);
