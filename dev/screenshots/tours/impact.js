module.exports = [
  {
    name: 'tabs',
    async run({ press, openModule, capture }) {
      await openModule('Impact and About');
      await capture('impact-counters');
      await press('Change “Amount funded”');
      await capture('impact-counter-form');
      await press('Close');
      await press('Biography', 'tab');
      await capture('impact-bio');
      await press('Edit biography');
      await capture('impact-bio-form');
      await press('Close');
      await press('Trustees', 'tab');
      await capture('impact-trustees');
      await press(/^Madhav Apte/);
      await capture('impact-trustee-actions');
      await press('Edit');
      await capture('impact-trustee-form');
      await press('Close');
      await press(/^Testimonials/, 'tab');
      await capture('impact-testimonials');
    },
  },
  {
    name: 'moderator',
    role: 'moderator',
    async run({ press, openModule, capture }) {
      await openModule('Impact and About');
      await press(/^Approved/, 'radio');
      await capture('impact-testimonials-approved');
      await press('Add testimonial');
      await press('Save');
      await capture('impact-testimonial-errors');
    },
  },
  {
    name: 'empty',
    isEmpty: true,
    async run({ press, openModule, capture }) {
      await openModule('Impact and About');
      await capture('impact-empty-counters');
      for (const tabName of ['Biography', 'Trustees', 'Testimonials']) {
        await press(tabName, 'tab');
        await capture(`impact-empty-${tabName.toLowerCase()}`);
      }
    },
  },
];
