/** Each `id` is both the Firebase uid and the Google subject of the account. */
export const TEST_ACCOUNTS = [
  {
    id: 'demo-new',
    displayName: 'Alex Nouveau',
    email: 'alex@example.com',
    description: 'New user',
  },
  {
    id: 'demo-camille',
    displayName: 'Camille Martin',
    email: 'camille@example.com',
    description: 'Player',
  },
  { id: 'demo-leo', displayName: 'Léo Bernard', email: 'leo@example.com', description: 'Player' },
  { id: 'demo-hugo', displayName: 'Hugo Petit', email: 'hugo@example.com', description: 'Player' },
  { id: 'demo-ines', displayName: 'Inès Roux', email: 'ines@example.com', description: 'Player' },
  {
    id: 'demo-manager',
    displayName: 'Sarah Aubert',
    email: 'sarah@example.com',
    description: 'Club manager',
  },
  {
    id: 'demo-organizer',
    displayName: 'Yanis Diallo',
    email: 'yanis@example.com',
    description: 'Organizer',
  },
];
