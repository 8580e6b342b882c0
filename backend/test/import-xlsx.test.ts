import ExcelJS, { type CellValue, type Workbook } from 'exceljs';
import { describe, expect, it } from 'vitest';
import { Retailer } from '../src/retailers/retailer.entity.js';
import { useBackOffice } from './support/back-office.js';

const { server, importFile, getBalances } = useBackOffice();

const CREDIT_ROWS = [
  ['distributorCode', 'outstanding'],
  ['D-1042', 100],
];

async function createWorkbook(
  addSheets: (workbook: Workbook) => void,
): Promise<Buffer> {
  const workbook = new ExcelJS.Workbook();
  addSheets(workbook);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

/** One data row; `numberFormat` applies to its last cell. */
function createSingleRowWorkbook(
  values: Record<string, CellValue>,
  numberFormat?: string,
): Promise<Buffer> {
  return createWorkbook((workbook) => {
    const sheet = workbook.addWorksheet('Data');
    sheet.addRow(Object.keys(values));
    const row = sheet.addRow(Object.values(values));
    if (numberFormat) {
      row.getCell(row.cellCount).numFmt = numberFormat;
    }
  });
}

/** Overwrites the uncompressed size of the first entry in the ZIP's central directory. */
function declareEntrySize(content: Buffer, byteCount: number): void {
  content.writeUInt32LE(byteCount, content.indexOf('PK\x01\x02') + 24);
}

describe('workbook cells', () => {
  it.each<[string, CellValue, string | undefined, number]>([
    ['a Cr format', 500, '#,##0.00\\ \\C\\r', -500],
    ['a negative section that shows Cr', -500, '0.00 "Dr";0.00 "Cr"', -500],
    ['a negative section that shows Dr', -500, '0.00 "Cr";0.00 "Dr"', 500],
    ['text under a Cr format', '12,500.50', '0.00" Cr"', -12500.5],
    ['three decimals', 1.234, undefined, 1.23],
    ['a formula', { formula: '200+300', result: 500 }, undefined, 500],
    [
      'a formula whose result is 0',
      { formula: '1-1', result: 0 },
      undefined,
      0,
    ],
  ])(
    'reads a balance with %s',
    async (_name, outstanding, numberFormat, expected) => {
      const content = await createSingleRowWorkbook(
        { distributorCode: 'D-1042', outstanding },
        numberFormat,
      );

      await importFile('credit', content).expect(200);

      expect(await getBalances()).toEqual([expected, 0]);
    },
  );

  it.each<
    [string, Record<string, CellValue>, string | undefined, Partial<Retailer>]
  >([
    [
      'a date cell in the company zone',
      { code: 'R-1', lastOrderAt: new Date('2026-12-26T14:30:00Z') },
      'mm/dd/yy hh:mm',
      { lastOrderAt: new Date('2026-12-26T14:30:00+05:30') },
    ],
    [
      'a zero-padded number as a code',
      { code: 417 },
      '000000',
      { code: '000417' },
    ],
    [
      'rich text',
      {
        code: 'R-1',
        name: {
          richText: [{ text: 'New ' }, { text: 'Star', font: { bold: true } }],
        },
      },
      undefined,
      { name: 'New Star' },
    ],
    [
      'the text of a link',
      {
        code: 'R-1',
        address: { text: 'Adyar', hyperlink: 'https://example.com' },
      },
      undefined,
      { address: 'Adyar' },
    ],
  ])('reads %s', async (_name, values, numberFormat, expected) => {
    const content = await createSingleRowWorkbook(
      { name: 'Anand', routeCode: 'CHN-01', ...values },
      numberFormat,
    );

    await importFile('retailers', content).expect(200);

    expect(await server.database.find(Retailer)).toMatchObject([expected]);
  });
});

describe('workbook sheets', () => {
  it('reads the one visible sheet that has the columns', async () => {
    const content = await createWorkbook((workbook) => {
      workbook.addWorksheet('Notes').addRow(['Prepared by accounts']);
      workbook.addWorksheet('May', { state: 'hidden' }).addRows(CREDIT_ROWS);
      workbook.addWorksheet('June').addRows(CREDIT_ROWS);
    });

    await importFile('credit', content).expect(200);

    expect(await getBalances()).toEqual([100, 0]);
  });

  it('refuses two sheets that both have the columns', async () => {
    const content = await createWorkbook((workbook) => {
      workbook.addWorksheet('May').addRows(CREDIT_ROWS);
      workbook.addWorksheet('June').addRows(CREDIT_ROWS);
    });

    const { body } = await importFile('credit', content).expect(422);

    expect(body.message).toContain(
      'The sheets "May", "June" all have the required columns',
    );
  });
});

describe('workbook archives', () => {
  it('refuses a truncated file', async () => {
    const content = await createSingleRowWorkbook({ outstanding: 1 });

    const { body } = await importFile(
      'credit',
      content.subarray(0, 1000),
    ).expect(422);

    expect(body.message).toContain('not a readable XLSX workbook');
  });

  it.each([
    ['more than the limit', 65 * 1024 * 1024, 'larger than 64 MB uncompressed'],
    ['less than it holds', 10, 'not a readable XLSX workbook'],
  ])('refuses an entry that declares %s', async (_name, byteCount, message) => {
    const content = await createSingleRowWorkbook({ outstanding: 1 });
    declareEntrySize(content, byteCount);

    const { body } = await importFile('credit', content);

    expect(body.message).toContain(message);
  });
});
