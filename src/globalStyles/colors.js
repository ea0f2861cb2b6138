export const LIGHT_COLORS = {
  ground: '#f8fbfe',
  panel: '#ecf3fc',
  card: '#ffffff',
  stripe: '#f1f6fd',
  line: '#dde3ea',
  outline: '#8b9096',
  text: '#333333',
  quiet: '#66686b',
  accent: '#b93f17',
  accentWash: '#fbece6',
  onAccent: '#ffffff',
  strong: '#4a4a4a',
  onStrong: '#ffffff',
  good: '#1b7a17',
  bad: '#b3202c',
  scrim: 'rgba(22, 25, 29, 0.6)',
  shadow: 'rgba(22, 25, 29, 0.16)',
};

export const DARK_COLORS = {
  ground: '#16191d',
  panel: '#28303a',
  card: '#1e2329',
  stripe: '#232932',
  line: '#343c46',
  outline: '#737c87',
  text: '#e9ecef',
  quiet: '#a9b0b8',
  accent: '#f2906b',
  accentWash: '#3a2821',
  onAccent: '#25120a',
  strong: '#d5dae0',
  onStrong: '#16191d',
  good: '#7fd37b',
  bad: '#ff9aa2',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

/** The photo viewer is dark in both themes. */
export const VIEWER_COLORS = { ground: '#0b0c0e', text: '#ffffff' };
