const formatDelta = (delta) => `${delta < 0 ? '−' : '+'}${Math.abs(delta)}`;

/** Every type but `matchValidated` receives `venueText`. */
export const matchesNotificationTypes = {
  matchInvitation: {
    category: 'invitations',
    icon: 'tennis',
    en: ({ actorName, venueText }) => ({
      title: 'Match invitation',
      body: `${actorName} invites you to a match · ${venueText}`,
    }),
    fr: ({ actorName, venueText }) => ({
      title: 'Invitation à un match',
      body: `${actorName} t’invite à un match · ${venueText}`,
    }),
  },
  matchJoined: {
    category: 'invitations',
    icon: 'account-check',
    en: ({ actorName, venueText }) => ({
      title: 'One more player',
      body: `${actorName} is in · ${venueText}`,
    }),
    fr: ({ actorName, venueText }) => ({
      title: 'Un joueur de plus',
      body: `${actorName} est de la partie · ${venueText}`,
    }),
  },
  matchReady: {
    category: 'invitations',
    icon: 'check-all',
    en: ({ venueText }) => ({
      title: 'Your match is ready',
      body: `All four players are in · ${venueText}`,
    }),
    fr: ({ venueText }) => ({
      title: 'Ton match est complet',
      body: `Les quatre joueurs ont dit oui · ${venueText}`,
    }),
  },
  matchDeclined: {
    category: 'invitations',
    icon: 'account-remove',
    en: ({ actorName, venueText }) => ({
      title: 'A slot to fill',
      body: `${actorName} declined your invitation · ${venueText}`,
    }),
    fr: ({ actorName, venueText }) => ({
      title: 'Une place à pourvoir',
      body: `${actorName} a décliné ton invitation · ${venueText}`,
    }),
  },
  matchLeft: {
    category: 'invitations',
    icon: 'account-remove',
    en: ({ actorName, venueText }) => ({
      title: 'A slot to fill',
      body: `${actorName} left your match · ${venueText}`,
    }),
    fr: ({ actorName, venueText }) => ({
      title: 'Une place à pourvoir',
      body: `${actorName} a quitté ton match · ${venueText}`,
    }),
  },
  matchHandedOver: {
    category: 'invitations',
    icon: 'account-switch',
    en: ({ venueText }) => ({
      title: 'You now organize this match',
      body: `Its organizer left Rebond, so a slot is free · ${venueText}`,
    }),
    fr: ({ venueText }) => ({
      title: 'Tu organises maintenant ce match',
      body: `Son organisateur a quitté Rebond, une place est libre · ${venueText}`,
    }),
  },
  matchEdited: {
    category: 'invitations',
    icon: 'calendar-edit',
    en: ({ actorName, venueText }) => ({
      title: 'Match changed',
      body: `${actorName} changed your match · ${venueText}`,
    }),
    fr: ({ actorName, venueText }) => ({
      title: 'Match modifié',
      body: `${actorName} a modifié ton match · ${venueText}`,
    }),
  },
  matchInvitationWithdrawn: {
    category: 'invitations',
    icon: 'account-remove',
    en: ({ actorName, venueText }) => ({
      title: 'You are no longer in this match',
      body: `${actorName} changed the teams · ${venueText}`,
    }),
    fr: ({ actorName, venueText }) => ({
      title: 'Tu ne joues plus ce match',
      body: `${actorName} a changé les équipes · ${venueText}`,
    }),
  },
  matchCancelled: {
    category: 'invitations',
    icon: 'calendar-remove',
    en: ({ venueText }) => ({
      title: 'Match cancelled',
      body: `Your match is cancelled · ${venueText}`,
    }),
    fr: ({ venueText }) => ({ title: 'Match annulé', body: `Ton match est annulé · ${venueText}` }),
  },
  cancellationRequested: {
    category: 'results',
    icon: 'calendar-question',
    en: ({ actorName, venueText }) => ({
      title: 'Cancel this match?',
      body: `${actorName} asks to cancel the match · ${venueText}`,
    }),
    fr: ({ actorName, venueText }) => ({
      title: 'Annuler ce match\u00a0?',
      body: `${actorName} demande l’annulation du match · ${venueText}`,
    }),
  },
  cancellationRefused: {
    category: 'results',
    icon: 'calendar-check',
    en: ({ actorName, venueText }) => ({
      title: 'The match stands',
      body: `${actorName} does not want to cancel · ${venueText}`,
    }),
    fr: ({ actorName, venueText }) => ({
      title: 'Le match est maintenu',
      body: `${actorName} ne souhaite pas l’annuler · ${venueText}`,
    }),
  },
  resultSubmitted: {
    category: 'results',
    icon: 'check-decagram',
    en: ({ actorName, score }) => ({
      title: 'A result needs your answer',
      body: `${actorName} submitted ${score}. Confirm or dispute it.`,
    }),
    fr: ({ actorName, score }) => ({
      title: 'Un résultat attend ta réponse',
      body: `${actorName} a envoyé ${score}. Confirme ou conteste.`,
    }),
  },
  resultReminder: {
    category: 'results',
    icon: 'timer-sand',
    en: ({ score }) => ({
      title: 'Last day to answer',
      body: `Without an answer, ${score} will be validated automatically.`,
    }),
    fr: ({ score }) => ({
      title: 'Dernier jour pour répondre',
      body: `Sans réponse, le score ${score} sera validé automatiquement.`,
    }),
  },
  resultDisputed: {
    category: 'results',
    icon: 'alert-decagram',
    en: ({ actorName, score }) => ({
      title: 'Result disputed',
      body: `${actorName} disputes ${score}.`,
    }),
    fr: ({ actorName, score }) => ({
      title: 'Résultat contesté',
      body: `${actorName} conteste le score ${score}.`,
    }),
  },
  matchValidated: {
    category: 'results',
    icon: 'trophy',
    en: ({ delta, isWin }) => ({
      title: 'Result validated',
      body: `${isWin ? 'You won' : 'You lost'}: ${formatDelta(delta)} pts.`,
    }),
    fr: ({ delta, isWin }) => ({
      title: 'Résultat validé',
      body: `${isWin ? 'Victoire' : 'Défaite'}\u00a0: ${formatDelta(delta)} pts.`,
    }),
  },
};
