import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { IconCircle } from '../indicators/IconCircle';
import { Card } from '../layout/Card';
import { TitleBlock } from '../layout/TitleBlock';
import { joinLabels } from './joinLabels';
import { RadioMark } from './RadioMark';

export function ChoiceCard({ title, subtitle, icon, isSelected = false, onPress }) {
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      label={joinLabels(title, subtitle)}
      tone={isSelected ? 'accent' : 'default'}
      onPress={onPress}
      style={styles.card}
    >
      {Boolean(icon) && <IconCircle icon={icon} tone={isSelected ? 'solid' : 'neutral'} />}
      <TitleBlock title={title} subtitle={subtitle} />
      <RadioMark isSelected={isSelected} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
