import { ListRow } from '../../../components';
import { ClubLogo } from './ClubLogo';

export function ClubRow({ club, subtitle = club.address, ...rowProps }) {
  return (
    <ListRow
      leading={<ClubLogo club={club} size={44} />}
      title={club.name}
      subtitle={subtitle}
      {...rowProps}
    />
  );
}
