import { useTranslation } from 'react-i18next';
import {
  Button,
  Header,
  Notice,
  Screen,
  SegmentedControl,
  SwitchRow,
} from '../../../../components';
import { useFormat } from '../../../../i18n/useFormat';
import { useCurrentTime } from '../../../../utils/useCurrentTime';
import { getSuggestedTime } from '../../editorValues';
import { useMatchForm } from '../../hooks/useMatchForm';
import { LineupField } from './LineupField';
import { ScheduleFields } from './ScheduleFields';
import { VenueField } from './VenueField';

function getSaveLabelKey({ slots, openSlotIndexes }, editedMatch) {
  if (editedMatch) {
    return 'common.save';
  }
  if (slots.filter(Boolean).length > 1) {
    return 'matches.editor.sendInvitations';
  }
  return openSlotIndexes.length > 0 ? 'matches.editor.publish' : 'matches.editor.saveDraft';
}

export function MatchForm({ title, defaultValues, editedMatch }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const currentTime = useCurrentTime();
  const { control, values, changeValues, saveMatch } = useMatchForm({ defaultValues, editedMatch });
  const isPlayed = values.scheduledAt < currentTime;
  const dateText = formatDate(values.scheduledAt, 'weekdayDateTime');
  const timingOptions = [
    { value: false, label: t('matches.editor.toPlay') },
    { value: true, label: t('matches.editor.played') },
  ];

  function changeTiming(isNowPlayed) {
    if (isNowPlayed !== isPlayed) {
      const scheduledAt = getSuggestedTime(currentTime, { isPlayed: isNowPlayed });
      changeValues(isNowPlayed ? { scheduledAt, openSlotIndexes: [] } : { scheduledAt });
    }
  }

  return (
    <Screen
      isScrollable
      header={<Header title={title} subtitle={dateText} backIcon="close" />}
      footer={<Button label={t(getSaveLabelKey(values, editedMatch))} onPress={saveMatch} />}
    >
      <LineupField lineup={values} canOpenSlots={!isPlayed} onChange={changeValues} />
      <SegmentedControl options={timingOptions} value={isPlayed} onChange={changeTiming} />
      {isPlayed && <Notice message={t('matches.editor.playedHint')} />}
      <ScheduleFields
        scheduledAt={values.scheduledAt}
        currentTime={currentTime}
        onChange={(scheduledAt) => changeValues({ scheduledAt })}
      />
      <VenueField control={control} clubId={values.clubId} onChange={changeValues} />
      <SwitchRow
        icon="star-four-points"
        title={t('matches.goldenPoint')}
        subtitle={t('matches.editor.goldenPointHint')}
        value={values.goldenPoint}
        onChange={(goldenPoint) => changeValues({ goldenPoint })}
      />
    </Screen>
  );
}
