import fc from 'fast-check';

import { importCustomers } from '@/domain/customers/customer-import';
import { DomainError } from '@/domain/errors/domain-error';
import { documentSchema } from '@/domain/schemas/document';
import { CUSTOMER_CSV_NAMES, readCustomerCsv } from '@/test/helpers/customer-csv';
import { createDocument, createRuleContext } from '@/test/helpers/factories';

import { parseCustomerCsv } from './customer-import';

const SYNTAX_TOKENS = ['"', '""', ',', ';', '\t', '\n', '\r', ' ', '=', ':::', '@', '\0', 'é'];

const insertionArbitrary = fc.oneof(
  fc.constantFrom(...SYNTAX_TOKENS, 'x'.repeat(1_100)).map((text) => [...Buffer.from(text)]),
  fc.array(fc.nat(255), { maxLength: 4 }),
);
const mutationArbitrary = fc.record({
  offset: fc.nat(),
  deletedCount: fc.oneof(fc.nat(3), fc.nat(300)),
  insertion: insertionArbitrary,
});
const mutatedFileArbitrary = fc
  .tuple(
    fc.constantFrom(...CUSTOMER_CSV_NAMES),
    fc.array(mutationArbitrary, { minLength: 1, maxLength: 4 }),
  )
  .map(([fileName, mutations]) => {
    const bytes = [...readCustomerCsv(fileName)];
    for (const { offset, deletedCount, insertion } of mutations) {
      bytes.splice(offset % (bytes.length + 1), deletedCount, ...insertion);
    }
    return new Uint8Array(bytes);
  });

test('a mutated file is rejected with a cause, or imports valid customers exactly once', async () => {
  await fc.assert(
    fc.asyncProperty(mutatedFileArbitrary, async (bytes) => {
      const result = await parseCustomerCsv(bytes).catch((error) => error);
      if (result instanceof DomainError) return;

      const context = createRuleContext();
      const importInto = (document) =>
        importCustomers(
          document,
          result.customers.map((customer) => ({ id: context.createId(), ...customer })),
          context,
        );
      const document = importInto(createDocument());

      expect(documentSchema.parse(document).customers).toEqual(document.customers);
      expect(importInto(document)).toBe(document);
    }),
    { seed: 20270323, numRuns: 1_000 },
  );
});
