import { REGION_NAMES } from '@rebond/functions/domain/regions';
import {
  CATEGORIES,
  CATEGORIES_BY_TYPE,
  GENDERS,
  TOURNAMENT_LEVELS,
  TOURNAMENT_TYPES,
} from '@rebond/functions/domain/tournaments/constants';
import { getDateRange, PERIODS } from '@rebond/functions/domain/tournaments/filters';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Column, SelectField } from '../../../components';
import { spacing } from '../../../theme';
import { DateRangeFields } from './DateRangeFields';

const getCategories = (type) => CATEGORIES_BY_TYPE[type] ?? CATEGORIES;
const createOption = (value) => ({ value, label: value });

export function createRegionOptions(t) {
  return [
    { value: null, label: t('tournaments.filters.allRegions') },
    ...REGION_NAMES.map(createOption),
  ];
}

/** The controls of the filters in `names`. `onChange` receives the changed filters only. */
export function FilterFields({ names, filters, today, onChange }) {
  const { t } = useTranslation();
  const translateOptions = (values, group) =>
    values.map((value) => ({ value, label: t(`tournaments.${group}.${value}`) }));
  const createAnyOption = (name) => ({ value: null, label: t(`tournaments.filters.any.${name}`) });

  const propsByName = {
    region: { options: createRegionOptions(t) },
    period: {
      options: [createAnyOption('period'), ...translateOptions(PERIODS, 'periods')],
      onChange: (period) =>
        period !== filters.period &&
        onChange({ period, customRange: getDateRange({ period: 'next7Days' }, today) }),
    },
    type: {
      options: [createAnyOption('type'), ...translateOptions(TOURNAMENT_TYPES, 'types')],
      onChange: (type) =>
        onChange({
          type,
          categories: filters.categories.filter((value) => getCategories(type).includes(value)),
        }),
    },
    level: {
      options: [createAnyOption('level'), ...translateOptions(TOURNAMENT_LEVELS, 'levels')],
    },
    categories: { isMultiple: true, options: getCategories(filters.type).map(createOption) },
    genders: { isMultiple: true, options: translateOptions(GENDERS, 'genders') },
  };

  return (
    <Column gap={spacing.xl}>
      {names.map((name) => {
        const Control = name === 'region' ? SelectField : ChipGroup;
        return (
          <Column key={name} gap={spacing.md}>
            <Control
              // A lone filter is named by the title of its sheet.
              label={names.length > 1 ? t(`tournaments.filters.names.${name}`) : undefined}
              value={filters[name]}
              onChange={(value) => onChange({ [name]: value })}
              {...propsByName[name]}
            />
            {name === 'period' && filters.period === 'custom' && (
              <DateRangeFields
                value={filters.customRange}
                minimumDate={today}
                onChange={(customRange) => onChange({ customRange })}
              />
            )}
          </Column>
        );
      })}
    </Column>
  );
}
