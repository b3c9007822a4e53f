export default {
  ui: {
    back: 'Retour',
    cancel: 'Annuler',
    close: 'Fermer',
    confirm: 'Confirmer',
    retry: 'Réessayer',
    loading: 'Chargement',
    clearSearch: 'Effacer la recherche',
    select: 'Choisir',
    step: 'Étape {{step}} sur {{stepCount}}',
    shareImage: 'Partager l’image',
    offlineBanner: 'Tu es hors ligne. Données enregistrées.',
    nextPageError: 'Impossible de charger la suite.',
    error: { title: 'Un problème est survenu' },
    noConnection: {
      title: 'Pas de connexion',
      message: 'Le contenu s’affichera dès le retour du réseau.',
    },
    crash: {
      title: 'Balle dans le filet',
      message: 'Rebond a rencontré un problème inattendu. Réessaie pour reprendre la partie.',
    },
    discard: {
      title: 'Abandonner les modifications\u00a0?',
      message: 'Ta saisie n’a pas été enregistrée.',
      confirm: 'Abandonner',
      cancel: 'Continuer la saisie',
    },
  },
};
