import { findMentionedMetrics, hasBannedPhrase } from './textRules';

describe('hasBannedPhrase', () => {
  it.each([
    'That is a 7/10.',
    'That is a 7 / 10.',
    'A solid 4/5.',
    'Your SCORE is high.',
    'A high rating.',
    'Add topspin.',
    'Keep your spine long.',
    'You are generating pace.',
    'Open the Paddle Face.',
    "Your paddle's face was open.",
    'Close the face of your paddle.',
    'Seven out of ten.',
    'An 8 out of 10.',
    'Your grade is good.',
    'That serve is a B+.',
    'I would give it an A-.',
    'That serve gets a B.',
    'Five stars.',
    'A 3.5 level dink.',
    'You were 80% there.',
    'Eighty percent right.',
    'The ball landed deep.',
    'It went into the net.',
    'The ball sailed long.',
  ])('finds one in "%s"', (text) => {
    expect(hasBannedPhrase(text)).toBe(true);
  });

  it.each([
    'Hit 10 balls, then 10 more.',
    'A narrow base gives you little range.',
    'Take it out of the air.',
    'Start gradually.',
    'Move toward the net.',
  ])('finds none in "%s"', (text) => {
    expect(hasBannedPhrase(text)).toBe(false);
  });
});

describe('findMentionedMetrics', () => {
  it.each([
    ['stance', 'Your feet were too close together.'],
    ['shoulder_turn', 'Rotate your upper body more.'],
    ['weight_transfer', 'You hit off the back foot.'],
    ['contact_point', 'You met the ball beside you.'],
    ['extension', 'Your arm stayed bent.'],
    ['balance', 'Keep your head still.'],
    ['follow_through', 'Follow through higher.'],
  ])('finds %s in "%s"', (metric, text) => {
    expect(findMentionedMetrics(text)).toEqual([metric]);
  });

  it('does not read "return" as a turn or "baseline" as a base', () => {
    expect(findMentionedMetrics('Return from the baseline.')).toEqual([]);
  });
});
