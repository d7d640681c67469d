// Only known annotations are removed: "(left arm)" is speech, and "[inaudible]" shows the nurse
// where words are missing.
const SOUND_NAMES = [
  'blank[ _]audio',
  'no[ _](?:audio|speech|sound)',
  'silence',
  'pause',
  'static',
  '(?:background )?noise',
  '(?:(?:background|soft|gentle|upbeat|dramatic) )?music(?: playing)?',
  'applause',
  'laugh(?:s|ter|ing)',
  'clears throat',
  'sighs',
  'beep(?:s|ing)?',
  'click(?:s|ing)',
  'typing',
  'footsteps',
  'phone (?:rings|ringing)',
  'door (?:opens|closes)',
].join('|');

const MARKER_PATTERN = new RegExp(`[[(*] ?(?:${SOUND_NAMES}) ?[\\])*]|<\\|[\\w.]+\\|>|[♪♫]`, 'gi');
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

/** Returns `text` on one line without a speech model's annotations, or '' if no word remains. */
export function removeNonSpeechMarkers(text) {
  const speech = text.replace(MARKER_PATTERN, ' ').replace(/\s+/g, ' ').trim();
  return WORD_CHARACTER_PATTERN.test(speech) ? speech : '';
}
