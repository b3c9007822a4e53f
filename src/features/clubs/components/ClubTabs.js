import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { createStyles, GUTTER, spacing } from '../../../theme';

export const CLUB_TABS = [
  { name: 'announcements', icon: 'bullhorn', postKind: 'announcement' },
  { name: 'news', icon: 'newspaper-variant', postKind: 'news' },
  { name: 'photos', icon: 'image-multiple', postKind: 'photo' },
  { name: 'tournaments', icon: 'trophy' },
  { name: 'ranking', icon: 'podium' },
];

/** Icons over short labels, because five text tabs do not fit a phone's width. */
export function ClubTabs({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {CLUB_TABS.map((tab) => {
        const isSelected = tab === value;
        const label = t(`clubs.tabs.${tab.name}`);
        return (
          <Touchable
            key={tab.name}
            role="tab"
            label={label}
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selectedTab]}
            onPress={() => onChange(tab)}
          >
            <Icon name={tab.icon} color={isSelected ? 'accentText' : 'textSecondary'} />
            <Text
              variant="captionStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              numberOfLines={1}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    marginHorizontal: -GUTTER,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.accent },
}));
