export const errorScreenText = {
  notFound: {
    title: 'This screen does not exist',
    message: 'The link may be old or mistyped.',
    action: 'Go to Home',
  },
  crash: {
    title: 'Something went wrong',
    message:
      'Beatbook needs to restart. Everything you saved is still on this phone.',
    action: 'Restart Beatbook',
  },
  storage: {
    title: 'Could not open your data',
    message: 'The phone’s storage did not respond. Nothing has been deleted.',
    action: 'Try again',
    signIn: 'Sign in instead',
  },
} as const;
