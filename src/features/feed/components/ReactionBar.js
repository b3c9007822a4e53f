import { EMOJIS } from '@rebond/functions/domain/feed/reactions';
import { useTranslation } from 'react-i18next';
import { Row, Text, Touchable } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { createStyles, radii, spacing } from '../../../theme';
import { useReaction } from '../hooks/useReaction';

export function ReactionBar({ post, justify }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const styles = useStyles();
  const { ownEmoji, getCount, toggleEmoji } = useReaction(post);

  return (
    <Row wrap gap={6} justify={justify}>
      {Object.entries(EMOJIS).map(([emoji, character]) => {
        const count = getCount(emoji);
        const isSelected = emoji === ownEmoji;
        return (
          <Touchable
            key={emoji}
            role="checkbox"
            aria-checked={isSelected}
            label={`${t(`feed.reactions.${emoji}`)}, ${count}`}
            onPress={() => toggleEmoji(emoji)}
            style={[styles.pill, isSelected && styles.selected]}
          >
            <Text>{character}</Text>
            {count > 0 && (
              <Text variant="label" color={isSelected ? 'accentText' : 'text'}>
                {formatNumber(count)}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: 56,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
