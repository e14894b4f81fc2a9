import { parseCustomerCsv } from './customer-import';

const parseText = (text, columnMapping = undefined) =>
  parseCustomerCsv(Buffer.from(text), columnMapping);

async function parseFirstCustomer(text) {
  return (await parseText(text)).customers[0];
}

function createRows(rowCount) {
  return Array.from(
    { length: rowCount },
    (_, index) => `Customer ${index},"Line 1\n""Line"" 2"`,
  ).join('\n');
}

describe('file syntax', () => {
  const CLEAN_TEXT = 'Name,Phone,Address\nRenée O’Brien,555-010-0162,"12 Birch Ln, Springfield"\n';

  test.each([
    ['tabs', 'Name\tPhone\tAddress\nRenée O’Brien\t555-010-0162\t12 Birch Ln, Springfield'],
    [
      'a sep= line',
      'sep=|\r\nName|Phone|Address\r\nRenée O’Brien|555-010-0162|12 Birch Ln, Springfield',
    ],
    [
      'a title with commas above semicolons',
      'Customers, March, 2027\n\nName;Phone;Address\nRenée O’Brien;555-010-0162;12 Birch Ln, Springfield',
    ],
    [
      'stray spaces and capitals',
      ' NAME , phone , ADDRESS\n Renée  O’Brien , 555-010-0162 , "12 Birch Ln, Springfield" \n',
    ],
    ['CR line ends', CLEAN_TEXT.replaceAll('\n', '\r')],
    ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n,,\n\n')],
    ['invisible direction marks', CLEAN_TEXT.replace('555-010-0162', '\u202A555-010-0162\u202C')],
    [
      'business details above the header',
      `Company:,Haul Co,Phone:,555-010-0100,Email:,hi@example.com\n${CLEAN_TEXT}`,
    ],
    ['a stray NUL', CLEAN_TEXT.replace('Birch', 'Bir\0ch')],
    ['UTF-8 with a byte order mark', `\uFEFF${CLEAN_TEXT}`],
    ['UTF-16', Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le')],
  ])('reads a file with %s like a clean one', async (_description, content) => {
    expect(await parseText(content)).toEqual({
      customers: [
        {
          name: 'Renée O’Brien',
          phone: '555-010-0162',
          email: '',
          address: '12 Birch Ln, Springfield',
          notes: '',
        },
      ],
      skippedRows: [],
      mergedRows: [],
    });
  });
});

describe('header and cell variants', () => {
  test.each([
    ['Client #,Client\n17,Ray Okafor', { name: 'Ray Okafor' }],
    ['Name,Surname\nRay,Okafor', { name: 'Ray Okafor' }],
    [
      'first_name,lastName,CellPhone\nRay,Okafor,5550100123',
      { name: 'Ray Okafor', phone: '5550100123' },
    ],
    ['Name,Fax,Tel.\nRay,555-010-0100,555-010-0123', { phone: '555-010-0123', notes: '' }],
    [
      'Name,Phone\nRay,Fax: 555-010-0100 Mobile: 555-010-0123',
      { phone: '555-010-0123', notes: '' },
    ],
    ['Name,Alt phone,Phone\nRay,555-010-0100,555-010-0123', { phone: '555-010-0123' }],
    ['Name,Phone\nRay,"555-010-0123, ext 4"', { phone: '555-010-0123, ext 4' }],
    ['Name,Phone,Email\nRay,5.55E+09,N/A', { phone: '', email: '', notes: 'Phone: 5.55E+09' }],
    ['Name,Email\nRay,Ray <ray@example.com>', { email: 'ray@example.com' }],
    [
      'Name,Zip,Apt,Service address,Town\nRay,01103,Apt 2,66 Linden Way,Springfield',
      { address: '66 Linden Way, Apt 2, Springfield, 01103' },
    ],
    [
      'Customer,Bill to 1,Bill to 2\nRay Okafor,Ray Okafor,66 Linden Way',
      { address: '66 Linden Way' },
    ],
    [
      'Customer,First Name,Last Name,Bill to 1,Bill to 2\n"Okafor, Ray",Ray,Okafor,Ray Okafor,66 Linden Way',
      { name: 'Okafor, Ray', address: '66 Linden Way' },
    ],
    ['Who,Where\nRay,66 Linden Way', { name: 'Ray', address: '66 Linden Way' }],
    ['Cust,Addy,City,ST\nRay,9 Elm,Dover,MA', { name: 'Ray', address: '9 Elm, Dover, MA' }],
    ['Client First,Client Last\nRay,Okafor', { name: 'Ray Okafor' }],
    ['First & Last Name,Best number\nRay,555-0123', { name: 'Ray', phone: '555-0123' }],
    ['Customer,Name\n1001,Ray Okafor', { name: 'Ray Okafor' }],
    ['Name,Contact\nRay,555-010-0123', { phone: '555-010-0123', notes: '' }],
    ['Name,Contact info\nRay,ray@example.com.', { email: 'ray@example.com', notes: '' }],
    [
      'Name,Phone/Email\nRay,555-010-0123 / ray@example.com',
      { phone: '555-010-0123', email: 'ray@example.com', notes: '' },
    ],
    [
      'Name,Phone\nRay,555-010-0123 555-010-0124',
      { phone: '555-010-0123', notes: 'Other phone: 555-010-0124' },
    ],
    ['Name\nPrinted Matter', { name: 'Printed Matter' }],
  ])('reads %j', async (text, expectedFields) => {
    expect(await parseFirstCustomer(text)).toMatchObject(expectedFields);
  });

  test('reads the first row as a customer when a mapping is given for a file without headers', async () => {
    const { customers } = await parseText('555-010-0123,Ray\n555-010-0134,Mina', ['phone', 'name']);

    expect(customers.map(({ name }) => name)).toEqual(['Ray', 'Mina']);
  });
});

describe('cells that read like headers', () => {
  test.each([
    ['below a header', 'Name,Kind,Area,Digits\n', undefined],
    ['without a header', '', ['name']],
  ])('loses no customer %s', async (_description, header, columnMapping) => {
    const rows =
      'Ray,Renter,Dover,555-010-0123\nMina,Homeowner,Kansas City,555-010-0124\nAl,,Oak Street,';

    const { customers } = await parseText(header + rows, columnMapping);

    expect(customers.map(({ name }) => name)).toEqual(['Ray', 'Mina', 'Al']);
  });

  test('keeps the first name of a list that has only names', async () => {
    expect((await parseText('Ray Okafor\nMina Ito', ['name'])).customers).toHaveLength(2);
  });
});

describe('rows of one customer', () => {
  test.each([
    ['one phone with and without an extension', 'Al,555-010-0101 x12,\nAl,555-010-0101,'],
    ['one address and no phone or email', 'Al,,9 Elm St\nAl,,9 elm st'],
  ])('merges rows with one name and %s', async (_description, rows) => {
    expect((await parseText(`Name,Phone,Address\n${rows}`)).customers).toHaveLength(1);
  });

  test('keeps two people who share only a name', async () => {
    const { customers } = await parseText('Name,Phone\nAl Lee,555-010-0101\nAl Lee,555-010-0102');

    expect(customers).toHaveLength(2);
  });

  test('merges two rows that a third row links', async () => {
    const { customers, mergedRows } = await parseText(
      'Name,Phone,Email\nAl,555-010-0101,\nAl,,al@example.com\nAL,(555) 010-0101,al@example.com',
    );

    expect(customers).toEqual([
      { name: 'Al', phone: '555-010-0101', email: 'al@example.com', address: '', notes: '' },
    ]);
    expect(mergedRows.map(({ rowNumber, firstRowNumber }) => [rowNumber, firstRowNumber])).toEqual([
      [3, 2],
      [4, 2],
    ]);
  });
});

describe('skipped rows', () => {
  test.each([
    ['missingName', ',555-010-0101'],
    ['missingName', '-----,'],
    ['reportText', 'TOTAL,'],
    ['reportText', 'Name,Phone'],
    ['extraCells', 'Lee, Al,555-010-0101'],
    ['nameTooLong', `${'a'.repeat(201)},`],
  ])('reports %s with the row number for %j', async (reason, row) => {
    const { customers, skippedRows } = await parseText(`Name,Phone\n\nTotal Fitness,\n${row}`);

    expect(customers.map(({ name }) => name)).toEqual(['Total Fitness']);
    expect(skippedRows).toMatchObject([{ rowNumber: 4, reason }]);
  });
});

describe('rejected files', () => {
  test.each([
    ['csvIsWorkbook', 'PK\x03\x04\x14\0'],
    ['csvIsNotText', '%PDF-1.7'],
    ['csvIsNotText', '<!DOCTYPE html><table><tr><td>Name</td></tr></table>'],
    ['csvIsEmpty', ''],
    ['csvIsEmpty', '\n , \n'],
    ['csvMissingNameColumn', 'Phone,Email\n555-010-0101,al@example.com'],
  ])('rejects with %s for %j', async (code, text) => {
    await expect(parseText(text)).rejects.toMatchObject({ code });
  });

  test('names the row of an unclosed quote far into the file', async () => {
    await expect(parseText(`Name,Notes\n${createRows(9_000)}\n"Al,\nBo,`)).rejects.toMatchObject({
      code: 'csvInvalidQuotes',
      details: { rowNumber: 9_002 },
    });
  });
});

describe('limits', () => {
  test('reads 50,000 rows whole across chunk boundaries', async () => {
    const { customers } = await parseText(`Name,Notes\n${createRows(50_000)}`);

    expect(customers).toHaveLength(50_000);
    expect(new Set(customers.map(({ notes }) => notes))).toEqual(new Set(['Line 1\n"Line" 2']));
  });

  test.each([50_001, 70_000])('rejects %i rows', async (rowCount) => {
    await expect(parseText(`Name,Notes\n${createRows(rowCount)}`)).rejects.toMatchObject({
      code: 'csvTooManyRows',
    });
  });

  test('rejects a file over 20 MB', async () => {
    await expect(parseCustomerCsv(new Uint8Array(20 * 1024 * 1024 + 1))).rejects.toMatchObject({
      code: 'csvTooLarge',
    });
  });
});
