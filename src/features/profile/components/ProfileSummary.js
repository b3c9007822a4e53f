import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row, StatStrip } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { FollowButton } from '../../players/components/FollowButton';
import { ProfileCover } from './ProfileCover';

function ProfileActions({ player, isOwnProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonProps = { variant: 'secondary', size: 'small', style: styles.action };

  if (isOwnProfile) {
    return (
      <Row>
        <Button
          {...buttonProps}
          variant="primary"
          label={t('common.edit')}
          accessibilityLabel={t('profile.edit.title')}
          icon="pencil"
          onPress={() => navigation.push('EditProfile')}
        />
        <Button
          {...buttonProps}
          label={t('profile.partners.title')}
          icon="account-search"
          onPress={() => navigation.push('Partners')}
        />
      </Row>
    );
  }
  return (
    <Row>
      <FollowButton targetId={player.id} style={styles.action} />
      <Button
        {...buttonProps}
        label={t('profile.invite')}
        accessibilityLabel={t('profile.inviteToMatch', { name: player.displayName })}
        icon="tennis"
        onPress={() => navigation.push('MatchEditor', { inviteeId: player.id })}
      />
    </Row>
  );
}

export function ProfileSummary({ player, isOwnProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const createItem = (name, count, onPress) => ({
    label: t(`profile.counters.${name}`, { count }),
    value: formatNumber(count),
    onPress,
  });
  const openFollows = (tab) => navigation.push('Follows', { userId: player.id, tab });

  return (
    <>
      <ProfileCover player={player} />
      <StatStrip
        items={[
          createItem('points', player.points),
          createItem('matches', player.matchCount),
          createItem('followers', player.followerCount, () => openFollows('followers')),
          createItem('following', player.followingCount, () => openFollows('following')),
        ]}
      />
      <ProfileActions player={player} isOwnProfile={isOwnProfile} />
    </>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
