import { MAX_CAPTION_LENGTH } from '@rebond/functions/domain/feed/posts';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Chip,
  ChipRow,
  ListRow,
  Row,
  SegmentedControl,
  TextField,
} from '../../../components';
import { useServices } from '../../../services/ServicesProvider';
import { useFormField } from '../../../utils/useFormField';
import { useAuthor } from '../hooks/useAuthor';
import { MatchField } from './MatchField';
import { MediaField } from './MediaField';

/** A club's kinds are too many for segments, so they scroll on one line. */
function KindChips({ label, options, value, onChange }) {
  return (
    <ChipRow>
      <Row role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </ChipRow>
  );
}

export function ComposerFields({ control, author, kinds }) {
  const { t } = useTranslation();
  const { mediaStore } = useServices();
  const { name, avatarProps } = useAuthor(author);
  const kind = useFormField(control, 'kind');
  const caption = useFormField(control, 'caption');
  const file = useFormField(control, 'file');
  const matchId = useFormField(control, 'matchId');
  const isClub = author.authorType === 'club';
  const KindControl = isClub ? KindChips : SegmentedControl;

  return (
    <>
      <KindControl
        label={t('feed.composer.kind')}
        options={kinds.map((value) => ({ value, label: t(`feed.kinds.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <ListRow
        leading={<Avatar {...avatarProps} size={44} />}
        title={name}
        subtitle={t('feed.composer.audience', { context: kind.value })}
      />
      <TextField
        multiline
        label={t('feed.composer.caption')}
        placeholder={t(`feed.composer.placeholder.${author.authorType}`)}
        maxLength={MAX_CAPTION_LENGTH}
        value={caption.value}
        onChangeText={caption.onChange}
        error={caption.error}
      />
      {mediaStore && <MediaField value={file.value} onChange={file.onChange} kind={kind.value} />}
      {!isClub && <MatchField value={matchId.value} onChange={matchId.onChange} />}
    </>
  );
}
