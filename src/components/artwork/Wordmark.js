import { Text } from '../layout/Text';

// The brand name is the same in every language.
const NAME_PREFIX = 'Re';
const NAME_SUFFIX = 'bond';

export function Wordmark({ size = 40, color = 'text' }) {
  const textProps = {
    variant: 'display',
    allowFontScaling: false,
    style: { fontSize: size, lineHeight: Math.round(size * 1.2) },
  };
  return (
    <Text {...textProps} color={color}>
      {NAME_PREFIX}
      <Text {...textProps} color="accentText">
        {NAME_SUFFIX}
      </Text>
    </Text>
  );
}
