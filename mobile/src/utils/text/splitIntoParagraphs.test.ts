import { splitIntoParagraphs } from './splitIntoParagraphs';

test.each(['\n', '\r\n'])('joins the lines of a paragraph that end in %j', (lineEnding) => {
  expect(splitIntoParagraphs(`  One${lineEnding}  two.${lineEnding}`)).toEqual(['One two.']);
});

test.each(['', '   ', '-----', '====='])('splits at the line %j', (separatorLine) => {
  expect(splitIntoParagraphs(`One.\n${separatorLine}\nTwo.`)).toEqual(['One.', 'Two.']);
});

test('keeps the hyphen of a list item', () => {
  expect(splitIntoParagraphs('One.\n\n- Two.')).toEqual(['One.', '- Two.']);
});
