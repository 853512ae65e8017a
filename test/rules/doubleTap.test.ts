import { acceptTap } from '@/components/buttons/doubleTap';

test.each(
  [
    ['another control at the same position', 'send', { pageX: 102, delay: 300 }, false],
    ['the same control', 'done', { pageX: 100, delay: 100 }, true],
    ['another control elsewhere', 'send', { pageX: 200, delay: 100 }, true],
    ['another control after a pause', 'send', { pageX: 100, delay: 600 }, true],
  ].map((testCase, index) => [...testCase, index * 10_000]),
)('a second tap on %s', (_name, controlId, { pageX, delay }, expected, timestamp) => {
  acceptTap('done', { pageX: 100, pageY: 700, timestamp });
  expect(acceptTap(controlId, { pageX, pageY: 700, timestamp: timestamp + delay })).toBe(expected);
});
