import { describe, expect, it } from 'vitest';
import { Retailer } from '../src/retailers/retailer.entity.js';
import { Target } from '../src/targets/target.entity.js';
import { useBackOffice } from './support/back-office.js';

const { server, importFile, getBalances } = useBackOffice();

const HEADER = 'distributorCode,outstanding\n';
const ROWS = 'D-1042,60000\nD-1057,-500\n';
const CLEAN_FILE = HEADER + ROWS;

describe('CSV layouts', () => {
  it.each([
    ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
    ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
    ['pipes', CLEAN_FILE.replaceAll(',', '|')],
    ['a sep line', `sep=;\n${CLEAN_FILE.replaceAll(',', ';')}`],
    ['a byte order mark', `\ufeff${CLEAN_FILE}`],
    ['mixed line ends', `${HEADER}D-1042,60000\r\nD-1057,-500\r`],
    ['spaces around values', `${HEADER} D-1042 , "60,000"\nd-1057\u00a0, -500`],
    [
      'title rows',
      `Acme, Chennai, India\nDebtors in Thousand Lights\n\n${CLEAN_FILE}`,
    ],
    ['empty rows', `${HEADER}\n  \n${ROWS},\n,\n`],
    ['a total row', `${CLEAN_FILE}Grand Total:,59500`],
    [
      'a total label outside the key column',
      'No,Party Code,Balance\n1,D-1042,60000\n2,D-1057,-500\nTotal,,59500',
    ],
    ['a print time below the rows', `${CLEAN_FILE}\nGenerated on:,08/01/2027`],
    [
      'page numbers',
      `${HEADER}D-1042,60000\nPage 1 of 2\nD-1057,-500\nPage 2 of 2`,
    ],
    ['an end marker', `${CLEAN_FILE}Total,59500\n*** End of Report ***`],
    ['a repeated header', `${HEADER}D-1042,60000\n${HEADER}D-1057,-500`],
    ['a repeated row', `${CLEAN_FILE}d-1042,"60,000.00"`],
    ['trailing separators', HEADER + ROWS.replaceAll('\n', ',\n')],
    [
      'extra and reordered columns',
      'No,outstanding,distributorCode\n1,60000,D-1042\n2,-500,D-1057\n3,,',
    ],
    [
      'headers in another case and spacing',
      `DISTRIBUTOR_CODE , Outstanding (Rs.)\n${ROWS}`,
    ],
    [
      'a Dr/Cr column',
      'Party Code,Balance,Dr/Cr\nD-1042,60000,Dr\nD-1057,500,Cr\nTotal,59500,Dr',
    ],
    [
      'a Dr/Cr column without a header',
      'Party Code,Opening,,Balance,\nD-1042,1,Cr,60000,Dr\nD-1057,1,Dr,500,Cr',
    ],
    ['trade names as headers', `DB Code,Closing Balance\n${ROWS}`],
  ])('reads a file with %s like a clean one', async (_name, content) => {
    await importFile('credit', content).expect(200);

    expect(await getBalances()).toEqual([60000, -500]);
  });

  it('ignores subtotals but keeps a category whose name ends in Total', async () => {
    await importFile(
      'targets',
      [
        'distributorCode,month,category,target',
        'D-1042,2026-06,Dental Total,100',
        'D-1042,2026-06,Total,100',
        'D-1042 Total,,,100',
      ].join('\n'),
    ).expect(200);

    expect(await server.database.find(Target)).toMatchObject([
      { category: 'Dental Total' },
    ]);
  });

  it("prefers an optional column's own name to its trade name", async () => {
    await importFile(
      'retailers',
      'code,name,routeCode,Outlet Type,Channel\nR-1,Anand,CHN-01,Urban,Kirana',
    ).expect(200);

    expect(await server.database.find(Retailer)).toMatchObject([
      { channel: 'Kirana' },
    ]);
  });
});

describe('footers', () => {
  it.each([
    ['Page 1 of 3', 'ends at page 1 of 3'],
    ['Generated on 05/01/2027,Figures in lakhs', 'the figures are scaled'],
  ])('refuses a file that ends with "%s"', async (footer, message) => {
    const { body } = await importFile('credit', CLEAN_FILE + footer).expect(
      422,
    );

    expect(body.message).toContain(message);
  });
});

describe('total rows', () => {
  it.each([
    ['is rounded', `${CLEAN_FILE}Total,59501`],
    ['is not a number', `${CLEAN_FILE}Total,2 parties`],
    ['counts a repeated row once', `${CLEAN_FILE}D-1042,60000\nTotal,59500`],
    [
      'covers only the rows above it',
      `${HEADER}D-1042,60000\nTotal,60000\nD-1057,-500`,
    ],
    ['is a subtotal', `${CLEAN_FILE}Subtotal,-500`],
  ])('applies a file whose total %s', async (_name, content) => {
    await importFile('credit', content).expect(200);

    expect(await getBalances()).toEqual([60000, -500]);
  });

  it('lists the ignored total row', async () => {
    const { body } = await importFile('credit', `${CLEAN_FILE}Total,59500`);

    expect(body.warnings).toEqual(['Ignored a total row (row 4)']);
  });

  it('reports a total that differs from the sum of the rows', async () => {
    const { body } = await importFile(
      'credit',
      `${CLEAN_FILE}Total,60500`,
    ).expect(422);

    expect(body.rowErrors).toEqual([
      {
        row: 4,
        column: 'outstanding',
        value: '60500',
        cause: expect.stringContaining(
          "differs from the column's sum 59500.00",
        ),
      },
    ]);
  });

  it('applies no row under a wrong total with skipInvalidRows', async () => {
    await importFile('credit', `${CLEAN_FILE}Total,60500`, {
      skipInvalidRows: true,
    }).expect(422);

    expect(await getBalances()).toEqual([0, 0]);
  });

  it('counts a skipped row towards the total', async () => {
    await importFile('credit', `${CLEAN_FILE}D-9,1000\nTotal,60500`, {
      skipInvalidRows: true,
    }).expect(200);

    expect(await getBalances()).toEqual([60000, -500]);
  });
});

describe('invalid files', () => {
  it.each([
    ['no content', '', 'The file is empty'],
    ['no data rows', HEADER, 'no data rows'],
    [
      'a missing column',
      'distributorCode,Opening\nD-1042,1',
      'Required columns are missing: outstanding. The closest header row has "distributorCode", "Opening"',
    ],
    [
      'two headers for one column',
      'distributorCode,Outstanding,Balance\nD-1042,1,2',
      '"Outstanding", "Balance" all mean outstanding',
    ],
    [
      'a title that scales the amounts',
      `Rs. in lakhs\n${CLEAN_FILE}`,
      '"Rs. in lakhs" in row 1 says that the figures are scaled',
    ],
    [
      'a units row that scales the amounts',
      `${HEADER},(lakhs)\n${ROWS}`,
      '"(lakhs)" in row 2',
    ],
    [
      'a Dr/Cr column apart from the balance',
      'Party Code,Side,Balance\nD-1042,Cr,500',
      'a Dr/Cr column that does not follow "Balance"',
    ],
    [
      'an unbalanced quote',
      `${HEADER}D-1042,"60000\nD-1057,1`,
      'Row 2 has an unbalanced quotation mark',
    ],
    [
      'the UTF-16 encoding',
      Buffer.from(`\ufeff${CLEAN_FILE}`, 'utf16le'),
      'Save it as CSV UTF-8',
    ],
  ])('refuses a file with %s', async (_name, content, message) => {
    const { body } = await importFile('credit', content).expect(422);

    expect(body).toEqual({
      code: 'IMPORT_FILE_INVALID',
      message: expect.stringContaining(message),
    });
  });

  it.each([
    ['more than 50 MB', () => Buffer.alloc(50 * 1024 * 1024 + 1)],
    ['more than 500,000 rows', () => HEADER + 'a,1\n'.repeat(500_001)],
  ])('returns 413 for %s', async (_name, createContent) => {
    const { body } = await importFile('credit', createContent()).expect(413);

    expect(body.code).toBe('PAYLOAD_TOO_LARGE');
  });
});

describe('invalid rows', () => {
  it('reports every error with its row, column, value and cause', async () => {
    const { body } = await importFile(
      'credit',
      'Debtors\n\nParty Code,Balance\nD-9,abc\n\nD-1057,#N/A\nD-1042,',
    ).expect(422);

    expect(body.rowErrors).toEqual([
      {
        row: 4,
        column: 'Party Code',
        value: 'D-9',
        cause: 'is not a known distributor code',
      },
      { row: 4, column: 'Balance', value: 'abc', cause: 'is not a number' },
      {
        row: 6,
        column: 'Balance',
        value: '#N/A',
        cause: 'is a spreadsheet error, or a nested JSON value',
      },
      { row: 7, column: 'Balance', value: '', cause: 'needs a value' },
    ]);
  });

  it('applies no row when one is invalid', async () => {
    await importFile('credit', `${CLEAN_FILE}D-9,1`).expect(422);

    expect(await getBalances()).toEqual([0, 0]);
  });

  it('reports both rows of a key that is repeated with different values', async () => {
    const { body } = await importFile(
      'credit',
      `${HEADER}D-1042,1\nd-1042,2`,
    ).expect(422);

    expect(body.rowErrors).toEqual([
      {
        row: 2,
        column: 'outstanding',
        value: '1',
        cause: 'differs from row 3, which has the same distributorCode',
      },
      {
        row: 3,
        column: 'outstanding',
        value: '2',
        cause: 'differs from row 2, which has the same distributorCode',
      },
    ]);
  });

  it('reports an unquoted separator inside a value', async () => {
    const { body } = await importFile(
      'credit',
      `${HEADER}D-1042,60,000`,
    ).expect(422);

    expect(body.rowErrors).toEqual([
      {
        row: 2,
        column: '#3',
        value: '000',
        cause: expect.stringContaining('double quotes'),
      },
    ]);
  });

  it('reports the cell that is in a legacy encoding', async () => {
    const content = Buffer.from(
      'code,name,routeCode\nR-1,Café Anand,CHN-01',
      'latin1',
    );

    const { body } = await importFile('retailers', content).expect(422);

    expect(body.rowErrors).toEqual([
      {
        row: 2,
        column: 'name',
        value: 'Caf\ufffd Anand',
        cause: expect.stringContaining('UTF-8 encoding'),
      },
    ]);
  });
});
