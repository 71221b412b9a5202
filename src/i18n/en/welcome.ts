export const welcome = {
  headline: 'Work orders and hours, without the paper.',
  description: 'Craftslip works offline and needs no account. Your records stay on this phone.',
  roleQuestion: 'How will you use it?',
  roles: { office: 'Create orders and collect hours', employee: 'Record my time on the job' },
  name: 'Your name',
  start: 'Get started',
};
