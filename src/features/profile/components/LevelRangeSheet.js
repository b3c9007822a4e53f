import { LEVELS } from '@rebond/functions/domain/profile';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, IconButton, Row, Sheet, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';

/** `name` is 'minLevel' or 'maxLevel'. */
function LevelStepper({ name, level, onChange }) {
  const { t } = useTranslation();
  const { formatLevel } = useFormat();
  const levelIndex = LEVELS.indexOf(level);
  const renderStepButton = (icon, action, nextLevel) => (
    <IconButton
      icon={icon}
      label={t(`profile.partners.${name}.${action}`)}
      disabled={nextLevel === undefined}
      onPress={() => onChange(nextLevel)}
    />
  );

  return (
    <Card>
      <Column gap={spacing.xs}>
        <Row>
          <Text variant="bodyStrong" style={styles.fill}>
            {t(`profile.partners.${name}.label`)}
          </Text>
          {renderStepButton('minus', 'lower', LEVELS[levelIndex - 1])}
          <Text variant="title" align="center" aria-live="polite" style={styles.level}>
            {formatLevel(level)}
          </Text>
          {renderStepButton('plus', 'raise', LEVELS[levelIndex + 1])}
        </Row>
        <Text variant="bodySmall" color="textSecondary">
          {t(`players.levels.${Math.floor(level)}`)}
        </Text>
      </Column>
    </Card>
  );
}

/** Open while `range` is set. Moving one bound past the other moves both. */
export function LevelRangeSheet({ range, onChange, onApply, onReset, onClose }) {
  const { t } = useTranslation();
  const footer = (
    <Row>
      <Button label={t('profile.partners.reset')} variant="secondary" onPress={onReset} />
      <Button label={t('profile.partners.apply')} style={styles.fill} onPress={onApply} />
    </Row>
  );

  return (
    <Sheet
      isVisible={Boolean(range)}
      title={t('profile.partners.levelTitle')}
      footer={footer}
      onClose={onClose}
    >
      {range && (
        <>
          <LevelStepper
            name="minLevel"
            level={range.minLevel}
            onChange={(minLevel) =>
              onChange({ minLevel, maxLevel: Math.max(minLevel, range.maxLevel) })
            }
          />
          <LevelStepper
            name="maxLevel"
            level={range.maxLevel}
            onChange={(maxLevel) =>
              onChange({ minLevel: Math.min(range.minLevel, maxLevel), maxLevel })
            }
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, level: { minWidth: 44, flexShrink: 0 } });
