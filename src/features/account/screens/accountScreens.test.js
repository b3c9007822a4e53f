import { screen, waitFor, userEvent } from '@testing-library/react-native';
import { buildClub } from '../../../../functions/testing/buildClub';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { MANAGED_CLUBS_KEY } from '../../clubs/hooks/useManagedClubs';
import { deleteAccount, exportData } from '../api/account';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ExportDataScreen } from './ExportDataScreen';
import { PrivacyNoticeScreen } from './PrivacyNoticeScreen';
import { TermsScreen } from './TermsScreen';

jest.mock('../api/account');
jest.mock('../../auth/api/session');

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => jest.clearAllMocks());

describe('DeleteAccountScreen', () => {
  async function deleteWithStoredDraft() {
    const result = await renderWithProviders(<DeleteAccountScreen />);
    await result.accountStorage.write('postDrafts', ['draft']);
    await press('Delete my account');
    await press('Delete for good');
    return result;
  }

  test('erases the stored values, files and reminders of the phone', async () => {
    const { services } = await deleteWithStoredDraft();
    await screen.findByText('Your account was deleted');
    expect(await services.storage.getAllKeys()).toEqual([]);
    expect(services.mediaFiles.removeAll).toHaveBeenCalled();
    expect(services.localNotifications.cancelAll).toHaveBeenCalled();
  });

  test('erases nothing when the request fails', async () => {
    deleteAccount.mockRejectedValueOnce({ reason: 'offline' });
    const { accountStorage } = await deleteWithStoredDraft();
    await screen.findByText('No connection');
    expect(await accountStorage.read('postDrafts')).toEqual(['draft']);
  });

  test('offers a transfer only for a club without another manager', async () => {
    const clubs = [
      { id: 'sole', ...buildClub({ name: 'Sole', managerIds: ['camille'] }) },
      { id: 'shared', ...buildClub({ name: 'Shared', managerIds: ['camille', 'leo'] }) },
    ];
    await renderWithProviders(<DeleteAccountScreen />, {
      cachedData: [[MANAGED_CLUBS_KEY, clubs]],
    });
    expect(screen.getByRole('button', { name: /^Transfer/ })).toHaveAccessibleName('Transfer Sole');
  });
});

test('ExportDataScreen shares the data as a JSON file', async () => {
  exportData.mockResolvedValue('{"profile":{}}');
  const { services } = await renderWithProviders(<ExportDataScreen />);
  await press('Export as JSON');
  await waitFor(() =>
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
      fileName: expect.stringMatching(/^rebond-[\d-]{10}\.json$/),
      mimeType: 'application/json',
      text: '{"profile":{}}',
    }),
  );
});

test.each([
  ['en', 'Reports and moderation', TermsScreen],
  ['fr', 'Signalements et modération', TermsScreen],
  ['en', 'Your rights', PrivacyNoticeScreen],
  ['fr', 'Tes droits', PrivacyNoticeScreen],
])('a legal text in "%s" has the section "%s"', async (language, name, LegalScreen) => {
  await renderWithProviders(<LegalScreen />, { language });
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});
