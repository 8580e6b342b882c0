import { activeFlagType } from './choice-types.js';
import {
  type Column,
  defineNullable,
  defineOptional,
  defineRequired,
} from './column.js';
import { monthType, timestampType } from './date-types.js';
import { latitudeType, longitudeType } from './number-types.js';
import { codeType, createReferenceType, shortTextType } from './text-types.js';

/** What distributor systems and accounting packages call each kind of record. */
const TRADE_NAMES = {
  distributor: ['distributor', 'dist', 'db', 'dealer', 'party', 'customer'],
  salesman: [
    'salesman',
    'salesperson',
    'sales rep',
    'dsr',
    'dsm',
    'employee',
    'emp',
  ],
  route: ['route', 'beat'],
  retailer: ['retailer', 'outlet', 'store', 'shop', 'party', 'customer'],
  stockist: ['stockist', 'wholesaler', 'party', 'customer'],
};

type RecordKind = keyof typeof TRADE_NAMES;

/** Combines trade names, singular and plural, with suffixes: "Beat Code", "Outlets Name". */
function listAliases(kind: RecordKind, suffixes: string[]): string[] {
  return TRADE_NAMES[kind].flatMap((name) =>
    suffixes.flatMap((suffix) => [`${name} ${suffix}`, `${name}s ${suffix}`]),
  );
}

export function listCodeAliases(kind: RecordKind): string[] {
  return listAliases(kind, ['code', 'id', 'no', 'erp id', 'erp code']);
}

export function defineCodeColumn(
  kind: RecordKind,
  example: string,
): Column<string> {
  return defineRequired(codeType, example, [
    'erp id',
    'erp code',
    ...listCodeAliases(kind),
  ]);
}

export function defineNameColumn(
  kind: RecordKind,
  example: string,
): Column<string> {
  return defineRequired(
    shortTextType,
    example,
    listAliases(kind, ['name', '']),
  );
}

export const distributorCodeColumn = defineRequired(
  createReferenceType('distributor'),
  'D-1042',
  listCodeAliases('distributor'),
);

export const supervisorEmailColumn = defineRequired(
  createReferenceType('supervisor'),
  'meera@example.com',
  [
    'supervisor email id',
    'supervisor email address',
    'supervisor mail',
    'supervisor mail id',
    'sales officer email',
    'so email',
  ],
);

export const monthColumn = defineRequired(monthType, '2027-01', [
  'period',
  'month year',
  'year month',
  'target month',
  'sales month',
]);

export const isActiveColumn = defineOptional(activeFlagType, 'yes', [
  'active',
  'status',
  'active status',
]);

export const lastOrderAtColumn = defineNullable(timestampType, '2027-01-05', [
  'last order',
  'last order date',
  'last order on',
  'last bill date',
  'last billed on',
  'last invoice date',
]);

export const coordinateColumns = {
  lat: defineNullable(latitudeType, '13.0067', [
    'latitude',
    'gps lat',
    'gps latitude',
  ]),
  lng: defineNullable(longitudeType, '80.2571', [
    'longitude',
    'lon',
    'long',
    'gps long',
    'gps longitude',
  ]),
};
