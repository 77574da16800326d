/** Each row is one meaning: its first word stands for the row. */
const KEY_TERM_ROWS = [
  // Negation and degree
  'not no never without neither nor nothing cannot avoid instead',
  'little barely hardly less',
  'too overly',
  'nearly almost',
  'more extra',
  // Direction and size
  'forward forwards ahead front toward towards',
  'back backward backwards behind rear',
  'away',
  'across',
  'left',
  'right',
  'up upward above high higher tall rose rise rising raise raised',
  'down downward below under low lower sink',
  'straight straighten straightened straightening locked stiff',
  'bent bend bending soften soft',
  'long longer lengthen lengthened big bigger full',
  'short shorter shorten compact small smaller',
  'wide wider apart',
  'narrow together',
  'close closer near nearer tight',
  'far farther further',
  'early earlier soon sooner before',
  'late later after',
  'fast faster quick quickly firm firmly hard harder',
  'slow slower slowly gentle gently softly easy easier',
  'start begin',
  'stop stopped stops',
  // Judgment
  'good great perfect excellent nice nicely',
  'bad poor poorly wrong weak',
  // Drill and safety
  'comfortable comfortably',
  'partner friend opponent machine',
  'backpedal backpedaling run running jump',
  'forehand forehands',
  'backhand backhands',
  'second seconds',
  'minute minutes',
  'hour hours',
  'inch inches',
  'yard yards',
  'meter meters metre metres',
  'degree degrees',
  // Numbers. Any other run of digits stands for itself.
  'half',
  '0 zero',
  '1 one once',
  '2 two twice',
  '3 three',
  '4 four',
  '5 five',
  '6 six',
  '7 seven',
  '8 eight',
  '9 nine',
  '10 ten',
  '11 eleven',
  '12 twelve dozen',
  '13 thirteen',
  '14 fourteen',
  '15 fifteen',
  '16 sixteen',
  '17 seventeen',
  '18 eighteen',
  '19 nineteen',
  '20 twenty',
  '30 thirty',
  '40 forty',
  '50 fifty',
  '60 sixty',
  '70 seventy',
  '80 eighty',
  '90 ninety',
  '100 hundred',
  '1000 thousand',
  // Body
  'head',
  'chest',
  'shoulder shoulders',
  'arm arms forearm',
  'elbow elbows',
  'wrist wrists grip',
  'hand hands',
  'hip hips',
  'knee knees leg legs',
  'foot feet',
];

const KEY_TERMS_BY_WORD: ReadonlyMap<string, string> = new Map(
  KEY_TERM_ROWS.flatMap((row) => {
    const words = row.split(' ');
    return words.map((word) => [word, words[0]] as const);
  })
);

/** Returns, in order, the terms of lower-case `words` that decide what a coaching text means. */
export function listKeyTerms(words: string[]): string[] {
  return words
    .filter((word) => KEY_TERMS_BY_WORD.has(word) || /^\d/.test(word))
    .map((word) => KEY_TERMS_BY_WORD.get(word) ?? word);
}
