import { LegalDocument } from '../components/LegalDocument';

const SECTION_ICONS = {
  account: 'account',
  fairPlay: 'handshake',
  content: 'image-multiple',
  clubs: 'trophy',
  moderation: 'flag',
  ending: 'logout',
};

export function TermsScreen() {
  return <LegalDocument name="terms" sectionIcons={SECTION_ICONS} />;
}
