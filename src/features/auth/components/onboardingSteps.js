import { SIDES } from '@rebond/functions/domain/profile';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Avatar,
  Card,
  ChoiceCard,
  Column,
  CourtIllustration,
  ListRow,
  SectionLabel,
} from '../../../components';
import { useAccount } from '../../../api/AccountProvider';
import { radii } from '../../../theme';
import { useFormField } from '../../../utils/useFormField';
import {
  DisplayNameField,
  HomeClubField,
  RegionField,
} from '../../players/components/ProfileFields';
import { LevelPicker } from './LevelPicker';

const SIDE_ICONS = { left: 'arrow-left', right: 'arrow-right', both: 'arrow-left-right' };
// On a shorter window, the illustration would push the privacy statement out of view.
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 700;

function IdentityStep({ control }) {
  const { userId } = useAccount();
  const displayName = useWatch({ control, name: 'displayName' }).trim();
  return (
    <>
      <Column align="center">
        <Avatar
          name={displayName}
          seed={userId}
          isPlaceholder={!displayName}
          size={88}
          ring="accent"
        />
      </Column>
      <DisplayNameField control={control} />
      <RegionField control={control} />
      <HomeClubField control={control} />
    </>
  );
}

function GameStep({ control }) {
  const { t } = useTranslation();
  const sideField = useFormField(control, 'side');
  return (
    <>
      <SectionLabel title={t('players.fields.level')} />
      <LevelPicker control={control} />
      <SectionLabel title={t('players.fields.side')} />
      {SIDES.map((side) => (
        <ChoiceCard
          key={side}
          icon={SIDE_ICONS[side]}
          title={t(`players.sides.${side}`)}
          subtitle={t(`auth.onboarding.sides.${side}`)}
          isSelected={side === sideField.value}
          onPress={() => sideField.onChange(side)}
        />
      ))}
    </>
  );
}

function LocationStep() {
  const { t } = useTranslation();
  const hasIllustration = useWindowDimensions().height >= MIN_ILLUSTRATED_WINDOW_HEIGHT;
  return (
    <>
      {hasIllustration && <CourtIllustration palette="day" style={styles.illustration} />}
      <Card>
        <ListRow
          icon="map-marker-radius"
          title={t('auth.onboarding.nearbyTitle')}
          subtitle={t('auth.onboarding.nearbyMessage')}
        />
        <ListRow
          icon="shield-lock"
          title={t('auth.onboarding.privacyTitle')}
          subtitle={t('auth.onboarding.privacyMessage')}
        />
      </Card>
    </>
  );
}

export const ONBOARDING_STEPS = [
  { name: 'identity', fieldNames: ['displayName', 'region'], Content: IdentityStep },
  { name: 'game', fieldNames: ['level', 'side'], Content: GameStep },
  { name: 'location', fieldNames: [], Content: LocationStep },
];

const styles = StyleSheet.create({
  illustration: { height: 180, borderRadius: radii.lg, overflow: 'hidden' },
});
