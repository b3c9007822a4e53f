import { LegalDocument } from '../components/LegalDocument';

const SECTION_ICONS = {
  visible: 'account-group',
  private: 'lock',
  phone: 'cellphone',
  providers: 'server',
  retention: 'timer-sand',
  rights: 'scale-balance',
};

export function PrivacyNoticeScreen() {
  return <LegalDocument name="privacy" sectionIcons={SECTION_ICONS} />;
}
