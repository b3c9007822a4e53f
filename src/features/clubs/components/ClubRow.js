import { Avatar, ListRow } from '../../../components';

export function ClubRow({ club, subtitle = club.address, ...rowProps }) {
  return (
    <ListRow
      leading={<Avatar name={club.name} seed={club.id} uri={club.logoUrl} size={44} />}
      title={club.name}
      subtitle={subtitle}
      {...rowProps}
    />
  );
}
