import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { ChipGroup } from './ChipGroup';

const OPTIONS = [
  { value: 'indoor', label: 'Indoor' },
  { value: 'outdoor', label: 'Outdoor' },
];

test.each([
  ['adds an unselected option', 'Outdoor', ['indoor', 'outdoor']],
  ['removes a selected option', 'Indoor', []],
])('a multiple group %s', async (_title, name, expectedValue) => {
  const onChange = jest.fn();
  await renderWithProviders(
    <ChipGroup
      label="Surface"
      isMultiple
      options={OPTIONS}
      value={['indoor']}
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByRole('checkbox', { name }));
  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
