import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeInput } from './CodeInput';

it.each([
  ['a typed Arabic digit', '48', '48٣', '483'],
  ['two digits typed before a render', '4', '483', '483'],
  ['a deletion', '48', '4', '4'],
  ['a digit after the last one', '482913', '4829137', '482913'],
  ['SMS autofill', '', '482913', '482913'],
  ['a pasted code over a partial one', '11', '11482 913', '482913'],
])('applies %s', (_input, value, text, expected) => {
  const onChange = jest.fn();
  render(<CodeInput label="Code" length={6} value={value} onChange={onChange} />);
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  expect(onChange).toHaveBeenCalledWith(expected);
});
