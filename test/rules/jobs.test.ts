import * as fc from 'fast-check';

import { jobFormSchema } from '@/models/job';
import { createJobMatcher, createJobSearchEntry } from '@/rules/jobSearch';
import { isJobOverdue } from '@/rules/jobStages';
import { calculateJobValue } from '@/rules/jobValue';
import { findDialableNumber } from '@/rules/phoneNumbers';
import { buildJob } from '@/test/support/factories';

const SEED = { seed: 20270108, numRuns: 300 };

function matchesJob(query, fields) {
  return createJobMatcher(query)(createJobSearchEntry(buildJob(fields)));
}

describe('search', () => {
  test.each([
    ['lucja', { customerName: 'Łucja Żółć' }],
    ['ZOLC bath', { customerName: 'Łucja Żółć' }],
    ['hauptstrasse', { siteAddress: 'Hauptstraße 5' }],
    ['ada 600-123', { customerPhone: '600 123 456' }],
    ['(555) 010-2030', { customerPhone: '555.010.2030' }],
    ['+44 7700 900123', { customerPhone: '07700 900123' }],
    ['07700900123', { customerPhone: '+44 (0)7700 900 123' }],
    ['\u202a+48 600\u00a0123 456\u202c', { customerPhone: '600123456' }],
  ])('%j finds %j', (query, fields) => {
    expect(matchesJob(query, fields)).toBe(true);
  });

  test.each([
    ['ada kitchen', {}],
    ['600', {}],
    ['.*', {}],
    ['-', { customerPhone: '600 123 456' }],
    ['12b', { customerPhone: '600 123 456' }],
    ['600 123 457', { customerPhone: '600 123 456' }],
  ])('%j does not find %j', (query, fields) => {
    expect(matchesJob(query, fields)).toBe(false);
  });

  test('any part of a phone number is found, however either side is spaced', () => {
    const separator = fc.constantFrom('', '', ' ', '-', '.', '/');
    const digit = fc.record({ value: fc.nat(9), stored: separator, typed: separator });
    fc.assert(
      fc.property(
        fc.array(digit, { minLength: 7, maxLength: 13 }),
        fc.nat(5),
        (digits, startIndex) => {
          const customerPhone = digits.map(({ value, stored }) => value + stored).join('');
          const query = digits
            .slice(startIndex)
            .map(({ value, typed }) => value + typed)
            .join('');
          expect(matchesJob(query, { customerPhone })).toBe(true);
        },
      ),
      SEED,
    );
  });
});

test.each([
  ['+48 600 123 456', '+48600123456'],
  ['(+48) 600-123-456', '+48600123456'],
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['(555) 010-2030 ext. 12', '5550102030'],
  ['030/123456', '030123456'],
  ['06.12.34.56.78', '0612345678'],
  ['600 123 456 / 601 000 000', '600123456'],
  ['after 5pm: 07700 900123', '07700900123'],
  ['٠٥٠١٢٣٤٥٦٧', '0501234567'],
  ['ask the foreman', undefined],
])('the phone text %j dials %s', (phone, expected) => {
  expect(findDialableNumber(phone)).toBe(expected);
});

test.each([
  ['in_progress', '2027-03-01', true],
  ['in_progress', '2027-03-02', false],
  ['planned', null, false],
  ['completed', '2027-03-01', false],
  ['paid_archived', '2027-03-01', false],
])('on 2027-03-02, a job in %s with planned end %s is overdue: %s', (stage, endDate, expected) => {
  expect(isJobOverdue(buildJob({ stage, endDate }), '2027-03-02')).toBe(expected);
});

describe('value', () => {
  const buildFigures = (status, total, currency = 'USD') => ({ status, total, currency });

  test('is the latest estimate when none is accepted', () => {
    const estimates = [buildFigures('draft', 100), buildFigures('sent', 900)];
    expect(calculateJobValue(estimates)).toEqual([{ currency: 'USD', amount: 100 }]);
  });

  test('sums the accepted estimates only', () => {
    const estimates = [
      buildFigures('draft', 1),
      buildFigures('accepted', 20),
      buildFigures('accepted', 300),
    ];
    expect(calculateJobValue(estimates)).toEqual([{ currency: 'USD', amount: 320 }]);
  });

  test('never adds different currencies', () => {
    const estimates = [buildFigures('accepted', 20, 'EUR'), buildFigures('accepted', 300, 'PLN')];
    expect(calculateJobValue(estimates)).toEqual([
      { currency: 'EUR', amount: 20 },
      { currency: 'PLN', amount: 300 },
    ]);
  });

  test('is unknown while an accepted estimate has no total', () => {
    expect(
      calculateJobValue([buildFigures('accepted', 20), buildFigures('accepted', null)]),
    ).toEqual([]);
  });
});

describe('the form schema', () => {
  test('accepts a job that ends on the day it starts', () => {
    const job = buildJob({ startDate: '2027-03-01', endDate: '2027-03-01' });
    expect(jobFormSchema.safeParse(job).success).toBe(true);
  });

  test('asks for all digits of a year typed with two', () => {
    const { error } = jobFormSchema.safeParse(buildJob({ startDate: '0027-03-01' }));
    expect(error.issues).toMatchObject([
      { path: ['startDate'], message: 'Enter the year with four digits.' },
    ]);
  });

  test('trims the e-mail address', () => {
    const job = buildJob({ customerEmail: ' Ada@example.com ' });
    expect(jobFormSchema.parse(job).customerEmail).toBe('Ada@example.com');
  });

  test('keeps the phone number and address as typed', () => {
    const fields = {
      customerPhone: '+49 (0)30 / 12 34-56',
      siteAddress: '〒100-0001\n東京都  1-1',
    };
    expect(jobFormSchema.parse(buildJob(fields))).toMatchObject(fields);
  });
});
