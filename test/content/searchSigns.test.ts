import { searchSigns } from '../../src/content/searchSigns';
import { getSign, getSignsInGroup, SIGNS } from '../../src/content/signs';

function searchIds(query: string): string[] {
  return searchSigns(SIGNS, query).map(({ id }) => id);
}

test.each([
  ['accents and đ', 'duong cam', 'p101'],
  ['case', 'ĐƯỜNG CẤM', 'p101'],
  ['Unicode form', 'đường cấm'.normalize('NFD'), 'p101'],
  ['an eth in place of Đ', '\u00D0ường cấm', 'p101'],
  ['a zero-width space', 'P.102\u200B', 'p102'],
  ['full-width characters', 'Ｐ１０２', 'p102'],
  ['extra white space', '  đường \t cấm ', 'p101'],
  ['joined syllables', 'cam oto', 'p103a'],
  ['joined accented syllables', 'cấm ôtô', 'p103a'],
  ['missing spaces', 'camoto', 'p103a'],
  ['word order', 'trái rẽ cấm', 'p123a'],
  ['tone placement', 'cấm xe chở hoá chất', 'p106c'],
  ['i/y spelling', 'cự li tối thiểu', 'p121'],
  ['a leading "biển"', 'biển stop', 'r122'],
  ['a leading "biển báo"', 'biển báo cấm vượt', 'p125'],
  ['a leading "biển báo hiệu"', 'biển báo hiệu cầu hẹp', 'w212'],
  ['a leading "biển nào"', 'biển nào cấm quay đầu', 'p124a'],
  ['a leading "biển số"', 'biển số P.102', 'p102'],
])('ignores %s', (_variation, query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test.each(['P.102', 'p102', 'P 102', 'p-102', '102'])('finds a sign by the code "%s"', (query) => {
  expect(searchIds(query)).toEqual(['p102']);
});

test.each([
  ['cấm ngược chiều', 'p102'],
  ['bùng binh', 'r303'],
  ['cấm đậu xe', 'p131a'],
  ['cấm quẹo trái', 'p123a'],
  ['cây xăng', 'i428'],
  ['bắn tốc độ', 'p127'],
])('finds a sign by the everyday name "%s"', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test.each([
  ['sentence punctuation', 'cấm dừng/đỗ?', 'p130'],
  ['a chat spelling', 'duong sat ko rao chan', 'w211'],
  ['"không được" for "cấm"', 'k dc re trai', 'p123a'],
  ['the vehicle before the prohibition', 'xe tải không được vào', 'p106a'],
  ['a question about the meaning', 'p127 có nghĩa là gì', 'p127'],
  ['a question about the fine', 'lỗi ngược chiều phạt bao nhiêu', 'p102'],
  ['the southern word for "sign"', 'bảng stop', 'r122'],
  ['a wheel count as a digit', 'cam xe 2 banh', 'p104'],
  ['a posted value', 'toi thieu 60km/h', 'r306'],
  ['wrong code letters', 'P.122', 'r122'],
  ['extra words around a name', 'gần trường học', 'w225'],
])('finds a sign despite %s', (_variation, query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test('does not rewrite a query that matches literally', () => {
  expect(searchIds('băng')).toContain('s510a');
});

test('ranks the longest name inside the query first', () => {
  expect(searchIds('khi nào hết cấm vượt')[0]).toBe('dp133');
});

test.each(['code', 'nameVi', 'shortNameVi'] as const)('ranks every sign first for its own %s', (field) => {
  const outrankedSigns = SIGNS.filter((sign) => searchIds(sign[field])[0] !== sign.id);

  expect(outrankedSigns.map(({ id }) => id)).toEqual([]);
});

test('ranks an exact code before its lettered variants', () => {
  expect(searchIds('P.127')).toEqual(['p127', 'p127a', 'p127b', 'p127c']);
});

test('ranks the complete word in "ga xe lửa" before the shorter name "gara"', () => {
  const signs = [getSign('i427a'), getSign('i444a')];

  expect(searchSigns(signs, 'ga').map(({ id }) => id)).toEqual(['i444a', 'i427a']);
});

test('matches a partial last word', () => {
  expect(searchIds('cam nguoc ch')[0]).toBe('p102');
});

test('matches a code together with a word of the name', () => {
  expect(searchIds('131b ngày lẻ')).toEqual(['p131b']);
});

test('does not match inside a word', () => {
  expect(searchIds('uong')).not.toContain('p101');
});

test('finds every sign of a group by the group name', () => {
  expect(searchSigns(SIGNS, 'biển báo hiệu lệnh')).toEqual(getSignsInGroup('mandatory'));
});

test('matches "(" as text', () => {
  expect(searchIds('(stop')).toEqual(['r122']);
});

test.each(['%', '_', '.*', '\\', '[a-z]', 'cấm zzz', '?', 'p999'])('finds nothing for "%s"', (query) => {
  expect(searchIds(query)).toEqual([]);
});

test.each(['', '   ', 'biển báo'])('returns all signs in order for "%s"', (query) => {
  expect(searchSigns(SIGNS, query)).toEqual(SIGNS);
});

test('searches only the given signs', () => {
  expect(searchSigns(getSignsInGroup('warning'), 'bùng binh').map(({ id }) => id)).toEqual(['w206']);
});
