import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeInput } from './CodeInput';

it.each([
  ['a typed Arabic digit', '48', '8٣', '483'],
  ['a repeated digit', '48', '88', '488'],
  ['a deletion', '48', '', '4'],
  ['SMS autofill', '', '482913', '482913'],
  ['a pasted code over a partial one', '11', '1482 913', '482913'],
])('applies %s', (_input, value, cellText, expected) => {
  const onChange = jest.fn();
  render(<CodeInput label="Code" length={6} value={value} onChange={onChange} />);
  fireEvent.changeText(screen.getAllByLabelText('Code')[0], cellText);
  expect(onChange).toHaveBeenCalledWith(expected);
});
