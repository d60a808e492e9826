const TAB_LABELS = {
  news: 'Noticias',
  agenda: 'Agenda',
  fun: 'Diversión',
  videos: 'Vídeos',
  profile: 'Perfil',
};

module.exports = Object.entries(TAB_LABELS).map(([name, label]) => ({
  name,
  show: ({ page }) => page.getByRole('tab', { name: label }).click(),
}));
