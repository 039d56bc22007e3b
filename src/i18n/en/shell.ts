export const shell = {
  texts: {
    shell: {
      home: 'Home',
      more: 'More',
      withCount: '{{label}}, {{count}} waiting',
      modules: {
        Dashboard: 'Dashboard',
        Donations: 'Donations',
        Users: 'Users',
        Volunteers: 'Volunteers',
        Inbox: 'Inbox',
        Registrations: 'Registrations',
        Events: 'Events',
        Broadcasts: 'Broadcasts',
        Articles: 'Articles',
        Comments: 'Comments',
        News: 'News and Archive',
        Gallery: 'Gallery',
        Impact: 'Impact and About',
        Settings: 'Settings',
      },
      groups: {
        people: 'People',
        programmes: 'Programmes',
        publishing: 'Publishing',
      },
    },
    signIn: {
      useAnotherEmail: 'Use another e-mail',
      email: {
        title: 'Sign in to Nyas',
        message: 'We’ll e-mail you a one-time code.',
        submit: 'Send code',
        sessionEnded: 'You were signed out. Sign in again to continue.',
      },
      code: {
        title: 'Check your e-mail',
        message: 'We sent a {{codeLength}}-digit code to',
        titleWithoutMail: 'Enter your code',
        messageWithoutMail: 'You need a {{codeLength}}-digit code for',
        mailDown:
          'The server couldn’t send the e-mail. Whoever runs the server can create a code for you.',
        label: 'Sign-in code',
        submit: 'Sign in',
        resend: 'Send a new code',
        resendIn: 'Send a new code in {{time}}',
      },
      denied: {
        title: 'Access not granted',
        message:
          'Nyas is for the trust’s staff. Ask a Super Admin to give a role to',
      },
      server: {
        title: 'Your trust’s server',
        message: 'Whoever set up Nyas for your trust has this address.',
        label: 'Server address',
        submit: 'Connect',
        current: 'Server: {{address}}',
        change: 'Change server',
      },
      welcome: {
        title: 'Welcome to Nyas',
        message: 'Your name appears beside what you record.',
        label: 'Your name',
      },
    },
    dashboard: {
      greeting: 'Namaste, {{name}}',
      monthTitle: 'Donations in {{month}}',
      todayAmount: '{{amount, rupees}} today',
      dayAmount: '{{amount, rupees}} on {{date}}',
      waiting: 'Waiting for you',
      queues: {
        unreadInquiries: 'Unread inquiries',
        pendingVolunteers: 'Pending volunteers',
        pendingComments: 'Pending comments',
        newRegistrations: 'New registrations',
        pendingTestimonials: 'Pending testimonials',
      },
    },
    settings: {
      profile: {
        title: 'Your profile',
        saved: 'Profile saved',
      },
      language: {
        title: 'Language',
        system: 'Same as the phone',
        en: 'English',
        hi: 'हिन्दी',
      },
      sessions: {
        title: 'Signed-in phones',
        hint: 'Sign out a lost phone',
        empty: 'No phones are signed in',
        current: 'This phone',
        unknownDevice: 'Unnamed device',
        lastSeen: 'Last used {{time}}',
        revokeTitle: 'Sign out {{name}}',
        revokeOthers: 'Sign out all other phones',
        revokeMessage:
          'Access ends at once. Signing in again takes a new e-mail code.',
        revoked: 'Signed out',
      },
      signOut: {
        action: 'Sign out',
        title: 'Sign out of Nyas?',
        message:
          'The trust’s data and your exports will be removed from this phone.',
        draftWarning_one:
          '{{count}} draft has not reached the server. Signing out discards it.',
        draftWarning_other:
          '{{count}} drafts have not reached the server. Signing out discards them.',
        discardDrafts: 'Discard drafts and sign out',
      },
    },
  },
  errors: {},
  fieldErrors: {},
};
