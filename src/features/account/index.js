import { PrivacyNoticeScreen } from './screens/PrivacyNoticeScreen';
import { TermsScreen } from './screens/TermsScreen';

export const accountFeature = {
  routes: [
    { name: 'Terms', component: TermsScreen, path: 'terms', isPublic: true },
    { name: 'PrivacyNotice', component: PrivacyNoticeScreen, path: 'privacy', isPublic: true },
  ],
};
