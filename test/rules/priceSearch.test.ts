import { moveRecentItemsFirst, suggestLines } from '@/rules/priceSearch';

const items = ['Adhesive', 'Grout, grey', 'Grout, white'].map((name) => ({
  name,
  type: 'material',
  unit: 'bag',
  defaultPrice: 900,
}));
const recentLines = ['Grout, white', 'Regrout shower'].map((description) => ({
  description,
  type: 'material',
  unit: 'bag',
  unitPrice: 500,
}));

test('recently used items come first', () => {
  expect(moveRecentItemsFirst(items, recentLines).map((item) => item.name)).toEqual([
    'Grout, white',
    'Adhesive',
    'Grout, grey',
  ]);
});

test('suggestions list price items at their current price, then recent lines', () => {
  expect(suggestLines('grout', items, recentLines)).toMatchObject([
    { description: 'Grout, white', unitPrice: 900 },
    { description: 'Grout, grey', unitPrice: 900 },
    { description: 'Regrout shower', unitPrice: 500 },
  ]);
});
