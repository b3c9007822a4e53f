import { getClubVenueFields } from '@rebond/functions/domain/tournamentEditor/publishing';
import {
  CATEGORIES_BY_TYPE,
  GENDERS,
  LEVELS_BY_PADEL_CATEGORY,
  TOURNAMENT_LEVELS,
  TOURNAMENT_TYPES,
} from '@rebond/functions/domain/tournaments/constants';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components';
import { EditorChips, EditorTextField, useEditorField, useSetFields } from './formFields';

function PublisherField({ publishers }) {
  const { getValues } = useFormContext();
  const setFields = useSetFields();
  const field = useEditorField('clubId');

  /** The venue follows the club, unless another one has been entered. */
  function changePublisher(clubId) {
    const findClub = (id) => publishers.find(({ value }) => value === id)?.club;
    const club = findClub(clubId);
    const hasDefaultVenue = ['', findClub(field.value)?.name].includes(getValues('venueText'));
    setFields({ clubId, ...(club && hasDefaultVenue && getClubVenueFields(club)) });
  }

  return <SelectField {...field} options={publishers} onChange={changePublisher} />;
}

/** `publishers` is empty while editing: a tournament keeps its owner. */
export function FormatStep({ publishers }) {
  const { t } = useTranslation();
  const setFields = useSetFields();
  const [type, level] = useWatch({ name: ['type', 'level'] });

  function changeType(newType) {
    if (newType !== type) {
      setFields({ type: newType, category: null, level: null });
    }
  }

  return (
    <>
      {publishers.length > 1 && <PublisherField publishers={publishers} />}
      <EditorTextField name="name" placeholder={t('tournamentEditor.placeholders.name')} />
      <EditorChips
        name="type"
        values={TOURNAMENT_TYPES}
        labelKey="tournaments.types"
        onChange={changeType}
      />
      <EditorChips
        name="category"
        values={CATEGORIES_BY_TYPE[type]}
        onChange={(category) =>
          setFields({ category, level: LEVELS_BY_PADEL_CATEGORY[category] ?? level })
        }
      />
      {type === 'tennis' && (
        <EditorChips name="level" values={TOURNAMENT_LEVELS} labelKey="tournaments.levels" />
      )}
      <EditorChips name="gender" values={GENDERS} labelKey="tournaments.genders" />
    </>
  );
}
