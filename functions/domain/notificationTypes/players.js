export const playersNotificationTypes = {
  newFollower: {
    category: 'followers',
    icon: 'account-plus',
    en: ({ actorName }) => ({ title: 'New follower', body: `${actorName} follows you.` }),
    fr: ({ actorName }) => ({ title: 'Nouvel abonné', body: `${actorName} te suit.` }),
  },
};
