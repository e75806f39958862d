export const recovery = {
  damaged: {
    title: 'Your stash could not be opened',
    message: 'The data saved on this phone is damaged. Import a backup to get your yarns and projects back.',
  },
  newerVersion: {
    title: 'Woolsage needs an update',
    message: 'Your stash was saved by a newer version. Update the app and it will all be here.',
  },
  startEmpty: {
    action: 'Start empty',
    title: 'Start empty?',
    message:
      'The yarns, projects, charts and photos that Woolsage saved on this phone will be erased. This cannot be undone.',
    confirm: 'Erase all',
  },
  error: {
    title: 'Something went wrong',
    message: 'Woolsage could not show this screen. Everything you saved is still here.',
    retry: 'Back to stash',
  },
};
