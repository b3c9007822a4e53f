export default {
  ui: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    confirm: 'Confirm',
    retry: 'Try again',
    loading: 'Loading',
    clearSearch: 'Clear search',
    select: 'Select',
    step: 'Step {{step}} of {{stepCount}}',
    shareImage: 'Share image',
    offlineBanner: 'You are offline. Showing saved data.',
    nextPageError: 'Could not load more.',
    error: { title: 'Something went wrong' },
    noConnection: {
      title: 'No connection',
      message: 'This will load as soon as you are back online.',
    },
    crash: {
      title: 'That one hit the net',
      message: 'Rebond ran into an unexpected problem. Try again to get back in the game.',
    },
    discard: {
      title: 'Discard changes?',
      message: 'What you entered has not been saved.',
      confirm: 'Discard',
      cancel: 'Keep editing',
    },
  },
};
