import * as fc from 'fast-check';

import { identifyCustomers, mergeCustomerDetails } from '@/rules/customers';
import { suggestCustomers } from '@/services/entities/jobCustomers';
import { buildJob } from '@/test/support/factories';

const SEED = { seed: 20270108, numRuns: 300 };

/** `jobOverrides` is newest first, and each job's id is its index. */
function buildJobs(jobOverrides) {
  return jobOverrides.map((overrides, id) => buildJob({ id, createdAt: 1000 - id, ...overrides }));
}

function listJobIds(customers) {
  return customers.map((customer) => customer.jobs.map((job) => job.id));
}

describe('jobs with one customer name', () => {
  test.each([
    [
      'one number in two forms',
      [{ customerPhone: '+44 7700 900123' }, { customerPhone: '07700900123' }],
      [[0, 1]],
    ],
    [
      'a retyped address',
      [{ siteAddress: '4 Oak Lane,\nYork' }, { siteAddress: '4 oak lane york' }],
      [[0, 1]],
    ],
    [
      'different numbers',
      [{ customerPhone: '600 123 456' }, { customerPhone: '600 123 457' }],
      [[0], [1]],
    ],
    [
      'one number in two area codes',
      [{ customerPhone: '212 555 0100' }, { customerPhone: '312 555 0100' }],
      [[0], [1]],
    ],
    [
      'different numbers in one town',
      [
        { customerPhone: '600 123 456', siteAddress: 'York' },
        { customerPhone: '700 000 001', siteAddress: 'York' },
      ],
      [[0], [1]],
    ],
    [
      'only a town in common',
      [{ siteAddress: 'York' }, { siteAddress: 'york' }, { siteAddress: 'Hull' }],
      [[0, 1], [2]],
    ],
    ['no details beside one customer', [{}, { siteAddress: '4 Oak Lane' }], [[0, 1]]],
    [
      'no details beside two customers',
      [{ siteAddress: '4 Oak Lane' }, { siteAddress: '9 Mill Road' }, {}],
      [[0], [1], [2]],
    ],
  ])('are grouped correctly with %s', (_description, jobOverrides, expected) => {
    expect(listJobIds(identifyCustomers(buildJobs(jobOverrides)))).toEqual(expected);
  });

  test('give the newest details, without a field that was cleared', () => {
    const jobs = buildJobs([
      { customerPhone: '600 123 456', siteAddress: 'Flat 2' },
      { customerPhone: '600123456', siteAddress: 'Flat 1', customerEmail: 'ada@example.com' },
    ]);
    expect(identifyCustomers(jobs)[0].details).toMatchObject({
      customerPhone: '600 123 456',
      siteAddress: 'Flat 2',
      customerEmail: '',
    });
  });

  const createDetail = (format) => fc.option(fc.nat(5).map(format), { nil: '', freq: 2 });
  const DETAILS = {
    customerPhone: createDetail((number) => `600 123 45${number}`),
    customerEmail: createDetail((number) => `ada${number}@example.com`),
    siteAddress: createDetail((number) => `${number} Oak Lane`),
  };
  const jobList = fc.array(fc.record(DETAILS), { minLength: 1 }).map(buildJobs);

  test('each belong to exactly one customer', () => {
    fc.assert(
      fc.property(jobList, (jobs) => {
        const jobIds = listJobIds(identifyCustomers(jobs)).flat();
        expect(jobIds.sort()).toEqual(jobs.map((job) => job.id).sort());
      }),
      SEED,
    );
  });

  test('are grouped alike in any order', () => {
    fc.assert(
      fc.property(jobList, (jobs) => {
        const reversedGroups = listJobIds(identifyCustomers([...jobs].reverse()));
        expect(reversedGroups.sort()).toEqual(listJobIds(identifyCustomers(jobs)).sort());
      }),
      SEED,
    );
  });

  test.each(Object.keys(DETAILS))('never give two customers the same %s', (field) => {
    fc.assert(
      fc.property(jobList, (jobs) => {
        const values = identifyCustomers(jobs)
          .map((customer) => customer.details[field])
          .filter(Boolean);
        expect(new Set(values).size).toBe(values.length);
      }),
      SEED,
    );
  });
});

describe('suggestions', () => {
  const NAMES = ['Anna Nowak-Żółć', 'Joanna Reed', 'Ann', 'ANN', 'Pat O’Brien'];
  const jobs = buildJobs(NAMES.map((customerName) => ({ customerName })));

  test.each([
    ['an', ['Anna Nowak-Żółć', 'Ann']],
    ['ann', ['Ann', 'Anna Nowak-Żółć']],
    ['zolc an', ['Anna Nowak-Żółć']],
    ["o'b", ['Pat O’Brien']],
    ['obrien', ['Pat O’Brien']],
    [' ', []],
  ])('for %j are %j', (typedName, expected) => {
    const customers = suggestCustomers(jobs, typedName, 3);
    expect(customers.map((customer) => customer.details.customerName)).toEqual(expected);
  });

  test('do not overwrite a detail that was just typed', () => {
    const savedJob = buildJob({ customerPhone: '600 123 456', siteAddress: 'Flat 1' });
    const typedValues = buildJob({ customerName: 'ad', siteAddress: 'Flat 2' });
    expect(mergeCustomerDetails(typedValues, savedJob, [savedJob])).toMatchObject({
      customerName: 'Ada Stone',
      customerPhone: '600 123 456',
      siteAddress: 'Flat 2',
    });
  });
});
