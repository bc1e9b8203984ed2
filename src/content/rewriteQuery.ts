/** Applied in order to a normalized query, which has no accents and spells "y" as "i". */
const REWRITE_RULES: [pattern: RegExp, replacement: string][] = [
  // Sentence punctuation.
  [/[?!:"“”/&]/g, ''],
  // Chat spellings of "không" and "được".
  [/\b(k|ko|kh|hok)\b/g, 'khong'],
  [/\bdc\b/g, 'duoc'],
  // Names express "không được (phép)" and "không cho (phép)" as "cấm".
  [/\bkhong (duoc|cho)( phep)?\b/g, 'cam'],
  // Names put the vehicle last: "xe tải cấm vào" is "cấm xe tải".
  [/^(.+) cam( di)? vao\b/, 'cam $1'],
  // Question words around the name: "ý nghĩa của", "có nghĩa là gì", "lỗi", "mức phạt", "bị phạt bao nhiêu".
  [/\b(co )?(i )?nghia( cua)?\b|\bla( gi| sao)?\b|\bgi\b/g, ''],
  [/^loi\b|\b(muc |bi )?phat( bao nhieu)?\b/g, ''],
  // Words for "sign", including the southern "bảng".
  [/\b(bien|bang)( bao)?( hieu)?( giao thong)?( nao)?\b/g, ''],
  // Names spell out wheel counts.
  [/\b2 ?banh\b/g, 'hai banh'],
  [/\b3 ?banh\b/g, 'ba banh'],
  [/\b4 ?banh\b/g, 'bon banh'],
  // A value differs between posted signs. Three digits without a unit may be a code, so they stay.
  [/\b\d+ ?(km *h?|m|met|t|tan|cho)\b|\b\d{1,2}\b/g, ''],
  // A code with wrong letters, such as P.122 for R.122, is reduced to its number.
  [/^ *[a-z]{1,2} ?(\d{3}) ?[a-z]? *$/, '$1'],
];

/** Returns `normalizedQuery` in the vocabulary of sign names. The result is empty if no search term remains. */
export function rewriteQuery(normalizedQuery: string): string {
  return REWRITE_RULES.reduce(
    (query, [pattern, replacement]) => query.replace(pattern, replacement),
    normalizedQuery,
  )
    .replace(/ +/g, ' ')
    .trim();
}
