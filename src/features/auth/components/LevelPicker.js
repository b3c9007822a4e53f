import { LEVELS } from '@rebond/functions/domain/profile';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconButton, ProgressBar, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { useFormField } from '../../../utils/useFormField';

export function LevelPicker({ control }) {
  const { t } = useTranslation();
  const { formatLevel } = useFormat();
  const { value: level, onChange } = useFormField(control, 'level');
  const levelIndex = LEVELS.indexOf(level);

  return (
    <Card>
      <Column gap={spacing.md}>
        <Row justify="space-between">
          <IconButton
            icon="minus"
            label={t('auth.onboarding.lowerLevel')}
            disabled={levelIndex === 0}
            onPress={() => onChange(LEVELS[levelIndex - 1])}
          />
          <Text variant="display" aria-live="polite">
            {formatLevel(level)}
          </Text>
          <IconButton
            icon="plus"
            label={t('auth.onboarding.raiseLevel')}
            disabled={levelIndex === LEVELS.length - 1}
            onPress={() => onChange(LEVELS[levelIndex + 1])}
          />
        </Row>
        <ProgressBar ratio={(levelIndex + 1) / LEVELS.length} label={t('players.fields.level')} />
        <Text variant="label" align="center">
          {t(`players.levels.${Math.floor(level)}`)}
        </Text>
      </Column>
    </Card>
  );
}
