import { DEFAULT_CATEGORIES, findCategory, rankCategories } from '@/domain/categories';

test('a typed category resolves to the existing one, whatever its case and spacing', () => {
  expect(findCategory(DEFAULT_CATEGORIES.expense, ' booth  FEES ')).toBe('Booth fees');
});

test('used categories come first, most used first, before the remaining defaults', () => {
  const { expense } = rankCategories([
    { type: 'expense', category: 'Travel', entryCount: 2 },
    { type: 'expense', category: 'Kiln time', entryCount: 5 },
    { type: 'earning', category: 'Tips', entryCount: 9 },
  ]);
  expect(expense.slice(0, 3)).toEqual(['Kiln time', 'Travel', 'Materials']);
});
