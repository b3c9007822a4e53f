export const clubsNotificationTypes = {
  clubManagerAdded: {
    category: 'clubs',
    icon: 'shield-account',
    en: ({ actorName, clubName }) => ({
      title: 'You manage a club',
      body: `${actorName} made you a manager of ${clubName}.`,
    }),
    fr: ({ actorName, clubName }) => ({
      title: 'Tu gères un club',
      body: `${actorName} te confie la gestion de ${clubName}.`,
    }),
  },
  clubManagerRemoved: {
    category: 'clubs',
    icon: 'shield-off',
    en: ({ actorName, clubName }) => ({
      title: 'Club managers changed',
      body: `${actorName} removed you from the managers of ${clubName}.`,
    }),
    fr: ({ actorName, clubName }) => ({
      title: 'Changement de responsables',
      body: `${actorName} t’a retiré la gestion de ${clubName}.`,
    }),
  },
  clubVerified: {
    category: 'clubs',
    icon: 'check-decagram',
    en: ({ clubName }) => ({ title: 'Club verified', body: `${clubName} is now verified.` }),
    fr: ({ clubName }) => ({ title: 'Club vérifié', body: `${clubName} est maintenant vérifié.` }),
  },
  organizerGranted: {
    category: 'clubs',
    icon: 'trophy',
    en: () => ({ title: 'You are an organizer', body: 'You can now publish tournaments.' }),
    fr: () => ({ title: 'Demande acceptée', body: 'Tu peux maintenant publier des tournois.' }),
  },
  organizerDeclined: {
    category: 'clubs',
    icon: 'trophy-outline',
    en: () => ({
      title: 'Organizer request declined',
      body: 'You can send a new one with more details.',
    }),
    fr: () => ({
      title: 'Demande refusée',
      body: 'Tu peux redemander à organiser des tournois, avec plus de détails.',
    }),
  },
};
