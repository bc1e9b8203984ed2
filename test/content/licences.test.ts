import { listLicences } from '../../src/content/licences';

test.each(listLicences())('the terms of $name carry no sample copyright notice', ({ paragraphs }) => {
  expect(paragraphs.filter((paragraph) => paragraph.startsWith('Copyright'))).toEqual([]);
});
