export const liveNotificationTypes = {
  liveStarted: {
    category: 'live',
    icon: 'access-point',
    en: ({ actorName, venueText }) => ({
      title: `${actorName} is live`,
      body: `Follow the match at ${venueText} point by point.`,
    }),
    fr: ({ actorName, venueText }) => ({
      title: `${actorName} est en direct`,
      body: `${venueText}\u00a0: suis le match point par point.`,
    }),
  },
};
