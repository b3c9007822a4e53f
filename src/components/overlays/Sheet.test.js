import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createContext, useContext, useState } from 'react';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { Button } from '../controls/Button';
import { Text } from '../layout/Text';
import { ActionSheet } from './ActionSheet';
import { useToast } from './overlayContexts';
import { Sheet } from './Sheet';

const ClubContext = createContext(null);

function ClubName() {
  return <Text>{useContext(ClubContext)}</Text>;
}

function TwoSheets() {
  const [sheetName, setSheetName] = useState('first');
  const { showToast } = useToast();
  return (
    <>
      <Sheet isVisible={sheetName === 'first'} title="First">
        <Button label="Next" onPress={() => setSheetName('second')} />
        <Button label="Copy" onPress={() => showToast('Copied')} />
      </Sheet>
      <Sheet isVisible={sheetName === 'second'} title="Second" />
    </>
  );
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('children keep the contexts of the parent', async () => {
  await renderWithProviders(
    <ClubContext value="Padel des Canuts">
      <Sheet isVisible title="Club">
        <ClubName />
      </Sheet>
    </ClubContext>,
  );
  expect(screen.getByText('Padel des Canuts')).toBeOnTheScreen();
});

test('a sheet is presented only after the previous one is dismissed', async () => {
  await renderWithProviders(<TwoSheets />);
  pressButton('Next');
  expect(screen.queryByText('Second')).toBeNull();
  await screen.findByText('Second');
  expect(screen.queryByText('First', { includeHiddenElements: true })).toBeNull();
});

test('a toast is rendered inside the open sheet', async () => {
  await renderWithProviders(<TwoSheets />);
  pressButton('Copy');
  expect(within(screen.getByLabelText('First')).getByText('Copied')).toBeOnTheScreen();
});

test('an action sheet closes before it runs the action', async () => {
  const calls = [];
  const actions = [{ label: 'Report', icon: 'flag', onPress: () => calls.push('report') }];
  await renderWithProviders(
    <ActionSheet isVisible title="Post" actions={actions} onClose={() => calls.push('close')} />,
  );
  pressButton('Report');
  await waitFor(() => expect(calls).toEqual(['close', 'report']));
});
