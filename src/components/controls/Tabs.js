import { Touchable } from './Touchable';

/** One tab per option. `renderContent(label, isSelected)` draws the inside of a tab. */
export function Tabs({ options, value, onChange, style, selectedStyle, renderContent }) {
  return options.map((option) => {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={String(option.value)}
        role="tab"
        label={option.label}
        aria-selected={isSelected}
        onPress={() => onChange(option.value)}
        style={[style, isSelected && selectedStyle]}
      >
        {renderContent(option.label, isSelected)}
      </Touchable>
    );
  });
}
