import { defineOptional, defineRequired } from '../columns/column.js';
import { listCodeAliases } from '../columns/common-columns.js';
import {
  codeType,
  createReferenceType,
  longTextType,
} from '../columns/text-types.js';
import type { ImportDefinition } from '../import-definition.js';

const columns = {
  submissionId: defineRequired(
    createReferenceType('submission'),
    '3f2b8c1e-5d47-4a9e-9c60-7b1d2e4f8a35',
    [],
  ),
  dmsCode: defineOptional(codeType, 'R-10417', listCodeAliases('retailer')),
  rejectReason: defineOptional(longTextType, '', [
    'rejection reason',
    'reason',
  ]),
};

export const storeResultsDefinition: ImportDefinition<typeof columns> = {
  columns,
  keyColumns: ['submissionId'],

  validateRows(rows, context) {
    for (const row of rows) {
      if (row.dmsCode === undefined && row.rejectReason === undefined) {
        context.rejectRow(
          row,
          'dmsCode',
          'needs a value, unless the row has a rejectReason',
        );
      } else if (row.dmsCode !== undefined && row.rejectReason !== undefined) {
        context.rejectRow(
          row,
          'rejectReason',
          'must be empty when the row has a dmsCode',
        );
      }
    }
  },

  async writeRows(rows, context) {
    for (const row of rows) {
      const { dmsCode, rejectReason = '' } = row;
      const outcome = await context.storeSubmissions.applyResult(
        context.manager,
        row.submissionId.id,
        dmsCode === undefined ? { rejectReason } : { dmsCode },
      );
      if (outcome === 'conflict') {
        context.rejectRow(
          row,
          'submissionId',
          'already has a different result',
        );
      } else if (outcome === 'notFound') {
        context.rejectRow(
          row,
          'submissionId',
          'belongs to a store that was deleted',
        );
      } else {
        context.countRows(outcome === 'applied' ? 'updated' : 'unchanged', 1);
      }
    }
  },
};
