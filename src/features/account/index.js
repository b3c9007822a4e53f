import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { ExportDataScreen } from './screens/ExportDataScreen';
import { PrivacyNoticeScreen } from './screens/PrivacyNoticeScreen';
import { TermsScreen } from './screens/TermsScreen';

export const accountFeature = {
  routes: [
    { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'delete-account' },
    { name: 'ExportData', component: ExportDataScreen, path: 'export' },
    { name: 'Terms', component: TermsScreen, path: 'terms', isPublic: true },
    { name: 'PrivacyNotice', component: PrivacyNoticeScreen, path: 'privacy', isPublic: true },
  ],
};
