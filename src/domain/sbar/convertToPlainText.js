const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const SPECIAL_SPACE_PATTERN = /[\t\u00A0\u2000-\u200A\u202F\u205F\u3000]/g;
const SPECIAL_HYPHEN_PATTERN = /[\u2010-\u2012\u2212]/g;
// Superscripts stay: "10⁹/L" must not become "109/L".
const SUBSCRIPT_PATTERN = /[\u2080-\u209C]/g;
const LINE_BREAK_PATTERN = /\r\n|[\r\n\u2028\u2029]/;

const FENCE_OR_RULE_PATTERN = /^(?:```\w*|[-*_=]{3,})$/;
// Before a digit, "# 20 IV" is a size and "> 90" is a limit.
const HEADING_OR_QUOTE_PATTERN = /^(?:#{2,6} +|[#>] +(?![ \d.]))/;
const BULLET_PATTERN = /^[*•◦▪] +/;
// "- 500 mL" may be a negative balance and "+ flatus" is a finding, so both keep their sign.
const HYPHEN_BULLET_PATTERN = /^- +(?=\d\d:\d\d|[^ \d.])/;
// A marker counts only at a word's outer edge, so "2*3 cm" stays. Strikethrough stays too, since
// removing it would affirm the text that it cancels.
const BOLD_PATTERN = /(\*\*|__)([^\s*_](?:[^*_]*[^\s*_])?)\1/g;
const ITALIC_PATTERN = /(^|[^A-Za-z\d])([*_])([^\s*_](?:[^*_]*[^\s*_])?)\2(?![A-Za-z\d])/g;
const CODE_PATTERN = /`{1,3}([^`]+)`{1,3}/g;

function removeMarkdown(line) {
  return line
    .trim()
    .replace(FENCE_OR_RULE_PATTERN, '')
    .replace(HEADING_OR_QUOTE_PATTERN, '')
    .replace(BULLET_PATTERN, '')
    .replace(CODE_PATTERN, '$1')
    .replace(BOLD_PATTERN, '$2')
    .replace(ITALIC_PATTERN, '$1$3')
    .replace(BOLD_PATTERN, '$2'); // Bold that enclosed italics.
}

// Health record systems paste these characters badly.
function replaceSpecialCharacters(text) {
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(SUBSCRIPT_PATTERN, (subscript) => subscript.normalize('NFKC'))
    .replace(SPECIAL_SPACE_PATTERN, ' ')
    .replace(SPECIAL_HYPHEN_PATTERN, '-');
}

/**
 * Removes Markdown and special characters. A symbol that may have a clinical meaning stays.
 * `shouldKeepHyphens` is for a nurse's own text, where "- flatus" may be a negative finding.
 */
export function convertToPlainText(text, { shouldKeepHyphens = false } = {}) {
  return replaceSpecialCharacters(text)
    .split(LINE_BREAK_PATTERN)
    .map(removeMarkdown)
    .map((line) => (shouldKeepHyphens ? line : line.replace(HYPHEN_BULLET_PATTERN, '')))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
