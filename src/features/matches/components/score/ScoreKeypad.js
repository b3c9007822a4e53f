import { Column, Key, Row, Text } from '../../../../components';

const KEY_ROWS = [
  [0, 1, 2, 3],
  [4, 5, 6, 7],
];

export function ScoreKeypad({ title, disabled, onPressKey }) {
  return (
    <Column>
      <Text aria-live="polite" variant="overline" color="textSecondary" numberOfLines={1}>
        {title}
      </Text>
      {KEY_ROWS.map((gameCounts) => (
        <Row key={gameCounts[0]}>
          {gameCounts.map((gameCount) => (
            <Key
              key={gameCount}
              label={String(gameCount)}
              disabled={disabled}
              onPress={() => onPressKey(gameCount)}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}
