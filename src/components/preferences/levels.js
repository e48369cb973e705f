export const LEVEL_DETAILS = {
  beginner: { title: 'Beginner', icon: 'leaf', detail: 'Plain words and everyday examples' },
  intermediate: {
    title: 'Intermediate',
    icon: 'compass',
    detail: 'Real terms, with today’s figures',
  },
  advanced: { title: 'Advanced', icon: 'telescope', detail: 'Formulas, detail and caveats' },
};
