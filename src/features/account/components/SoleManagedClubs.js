import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, SectionLabel, Text } from '../../../components';
import { spacing } from '../../../theme';
import { AddManagerSheet } from '../../clubs/components/AddManagerSheet';
import { ClubRow } from '../../clubs/components/ClubRow';
import { useManagedClubs } from '../../clubs/hooks/useManagedClubs';

function ClubTransfer({ club }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Column gap={spacing.xs}>
      <ClubRow club={club} subtitle={t('account.delete.willBeArchived')} />
      <Button
        label={t('account.delete.transfer')}
        accessibilityLabel={t('account.delete.transferClub', { name: club.name })}
        icon="account-arrow-right"
        size="small"
        onPress={() => setIsSheetVisible(true)}
      />
      <AddManagerSheet
        club={club}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Column>
  );
}

/** Offers to transfer each club that the deletion would archive. */
export function SoleManagedClubs() {
  const { t } = useTranslation();
  const { data: managedClubs = [] } = useManagedClubs();
  const clubs = managedClubs.filter(({ managerIds }) => managerIds.length === 1);
  if (clubs.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title={t('account.delete.clubsTitle')} />
      <Card tone="accent">
        <Column>
          <Text variant="bodySmall">{t('account.delete.clubsMessage')}</Text>
          {clubs.map((club) => (
            <ClubTransfer key={club.id} club={club} />
          ))}
        </Column>
      </Card>
    </>
  );
}
