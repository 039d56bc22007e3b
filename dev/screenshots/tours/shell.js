const API_PATHS = /\/(donations|campaigns)\?/;

const answerWithError = (status, code) => route =>
  route.fulfill({
    status,
    json: { code, message: code, params: {} },
    headers: { 'Access-Control-Allow-Origin': '*' },
  });

module.exports = [
  {
    name: 'sign-in',
    role: null,
    isEmpty: true,
    async run({ page, server, press, fill, waitForText, capture }) {
      async function requestCode(email) {
        await fill('E-mail', email);
        await press('Send code');
        await page.getByLabel('Sign-in code').waitFor();
      }
      await waitForText('Sign in to Nyas');
      await capture('sign-in-email');
      await press('Change server');
      await fill('Server address', 'not an address');
      await press('Connect');
      await capture('sign-in-server');
      await press('Cancel');

      await page.context().setOffline(true);
      await fill('E-mail', 'meera@example.org');
      await press('Send code');
      await capture('sign-in-unreachable');
      await page.context().setOffline(false);
      await page.reload();

      await page.route('**/auth/request', () => {});
      await fill('E-mail', 'meera@example.org');
      await press('Send code');
      await waitForText('taking too long');
      await capture('sign-in-slow');
      await page.unroute('**/auth/request');
      await page.reload();

      await server.put('/dev/mail', { isAvailable: false });
      await requestCode('meera@example.org');
      await capture('sign-in-mail-down');
      await server.put('/dev/mail', { isAvailable: true });
      await press('Use another e-mail');

      await requestCode('meera@example.org');
      await fill('Sign-in code', '481');
      await capture('sign-in-code');
      await fill('Sign-in code', await server.readLastCode());
      await waitForText('Welcome to Nyas');
      await capture('sign-in-name');
      await fill('Your name', 'Meera Joshi');
      await press('Continue');
      await waitForText('Set up your trust');
      await capture('dashboard-first-run');
      await press('Donations', 'tab');
      await capture('ledger-empty');
      await press('Campaigns', 'tab');
      await capture('campaigns-empty');
    },
  },
  {
    name: 'access not granted',
    role: null,
    async run({ server, press, fill, waitForText, capture }) {
      await fill('E-mail', 'visitor@example.org');
      await press('Send code');
      await waitForText('Check your e-mail');
      await fill('Sign-in code', await server.readLastCode());
      await waitForText('Access not granted');
      await capture('sign-in-denied');
    },
  },
  ...['super_admin', 'content_editor', 'moderator'].map(role => ({
    name: `dashboard of ${role}`,
    role,
    async run({ press, waitForText, capture }) {
      await waitForText('Namaste');
      await capture(`dashboard-${role}`);
      await press('More', 'tab');
      await capture(`drawer-${role}`);
    },
  })),
  {
    name: 'settings',
    async run({ press, fill, openModule, capture }) {
      await openModule('Settings');
      await capture('settings');
      await press('Signed-in phones');
      await capture('settings-sessions');
      await press('Back');
      await press('Your profile');
      await fill('Phone', '123');
      await press('Save');
      await capture('settings-profile-error');
      await press('Close');
      await capture('form-discard');
      await press('Discard');
      await press('Sign out');
      await capture('settings-sign-out');
    },
  },
  {
    name: 'list states',
    async run({ page, press, fill, waitForText, capture }) {
      await page.route(API_PATHS, () => {});
      await press('Donations', 'tab');
      await capture('list-loading', { isLoading: true });
      await waitForText('Couldn’t load this');
      await capture('list-failed');
      await page.route(API_PATHS, answerWithError(403, 'forbidden'));
      await press('Try again');
      await capture('list-refused');
      await page.unrouteAll();
      await fill('Donor, receipt number or reference', 'nobody');
      await waitForText('No matches');
      await capture('list-no-results');
      await press('Clear search');
      await waitForText(/^\d+ donations$/);
      await page.route(
        /\/donations\/[\w-]{36}$/,
        answerWithError(404, 'not_found'),
      );
      await press(/ · .*₹/);
      await waitForText('No longer here');
      await capture('detail-deleted');
      await press('Back');
      await page.context().setOffline(true);
      await capture('list-offline');
      await press('Donors', 'tab');
      await capture('list-offline-not-synced');
    },
  },
];
