export const profile = {
  avatar: {
    title: 'Profile photo',
    add: 'Add a profile photo',
    change: 'Change the profile photo',
    replace: 'Replace photo',
    remove: 'Remove photo',
  },
  username: {
    given: 'Others know you only as {{name}}.',
    choose: 'Choose a username',
    label: 'Username',
    edit: 'Edit username',
    hint: 'Friends find you by this name. 3 to 20 characters.',
  },
  friends: 'Friends',
  requests_one: '{{count}} request waiting',
  requests_other: '{{count}} requests waiting',
  preferences: 'Preferences',
  units: {
    title: 'Units',
    system: 'System',
    systemHint: 'Sets all four choices below.',
    separately: 'Choose separately',
    distance: 'Distance',
    volume: 'Fuel volume',
    economy: 'Fuel consumption',
    energy: 'Energy consumption',
    note: 'Units only change how figures are shown. Your records stay exact.',
  },
  visibility: {
    label: 'Default visibility',
    hint: 'New routes start with this. You can change it for each one.',
  },
  language: {
    label: 'Language',
    device: 'Automatic',
    deviceHint: 'Follows this phone’s language.',
  },
  data: 'Your data',
  export: 'Export',
  import: 'Import',
  about: 'About',
  version: 'Version',
  pages: {
    terms: 'Terms of use',
    privacy: 'Privacy policy',
    contact: 'Contact us',
  },
  signOut: {
    label: 'Sign out',
    question: 'Sign out?',
    anyway: 'Sign out anyway',
    safe: 'Everything is synced. Renewal reminders on this phone stop until you sign in again.',
    recording:
      'A drive has not been saved yet. Signing out stops its recording, and it stays on this phone until you sign in again.',
    unsent_one:
      '{{count}} change has not been sent. It stays on this phone only, and is sent when you sign in here again.',
    unsent_other:
      '{{count}} changes have not been sent. They stay on this phone only, and are sent when you sign in here again.',
  },
  deletion: {
    title: 'Delete account',
    intro:
      'Your account closes at once, on every device. All of its data is erased from our servers within 30 days.',
    erased: {
      label: 'Your records are erased',
      hint: 'Vehicles, routes, expenses, maintenance, documents and photos.',
    },
    sharing: {
      label: 'Sharing ends',
      hint: 'Friends no longer see you, and members lose access to your vehicles and their records.',
    },
    kept: {
      label: 'Other people keep what is theirs',
      hint: 'Their routes stay. So do records that you added to their vehicles, without your name.',
    },
    subscription:
      'Deleting your account does not cancel your subscription. Cancel it in your store account first, or it keeps renewing.',
    exportFirst: 'Export my data first',
    action: 'Delete my account',
    question: 'Delete your account?',
    final: 'This cannot be undone, and we cannot bring your data back.',
    confirm: 'Delete for good',
    done: 'Your account has been deleted.',
  },
} as const;
