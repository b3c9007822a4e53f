import { useTranslation } from 'react-i18next';
import { Button, Card, Header, Notice, Screen, SectionLabel } from '../../../components';
import { FactList } from '../../safety/components/FactList';
import { Introduction } from '../components/Introduction';
import { useExportData } from '../hooks/useExportData';

const CONTENT_ICONS = {
  profile: 'account-cog',
  matches: 'chart-line',
  posts: 'image-multiple',
  tournaments: 'trophy',
  follows: 'account-group',
};

export function ExportDataScreen() {
  const { t } = useTranslation();
  const { shareExport, isExporting } = useExportData();

  return (
    <Screen
      isScrollable
      header={<Header title={t('account.export.title')} />}
      footer={
        <Button
          label={t('account.export.action')}
          icon="download"
          isBusy={isExporting}
          onPress={shareExport}
        />
      }
    >
      <Introduction
        icon="file-download"
        title={t('account.export.heading')}
        message={t('account.export.intro')}
      />
      <SectionLabel title={t('account.export.contentTitle')} />
      <Card>
        <FactList textKey="account.export.content" icons={CONTENT_ICONS} iconColor="accentText" />
      </Card>
      <Notice icon="lock" message={t('account.export.warning')} />
    </Screen>
  );
}
