// Genre ids are stored in Firestore and on the phone. Add ids freely; never rename or remove one.
const GENRE_NAMES = {
  heavyMetal: { es: 'Heavy metal', en: 'Heavy metal' },
  thrashMetal: { es: 'Thrash metal', en: 'Thrash metal' },
  deathMetal: { es: 'Death metal', en: 'Death metal' },
  blackMetal: { es: 'Black metal', en: 'Black metal' },
  doomMetal: { es: 'Doom metal', en: 'Doom metal' },
  powerMetal: { es: 'Power metal', en: 'Power metal' },
  folkMetal: { es: 'Folk metal', en: 'Folk metal' },
  symphonicMetal: { es: 'Metal sinfónico', en: 'Symphonic metal' },
  progressiveMetal: { es: 'Metal progresivo', en: 'Progressive metal' },
  gothicMetal: { es: 'Metal gótico', en: 'Gothic metal' },
  grooveMetal: { es: 'Groove metal', en: 'Groove metal' },
  industrialMetal: { es: 'Metal industrial', en: 'Industrial metal' },
  nuMetal: { es: 'Nu metal', en: 'Nu metal' },
  metalcore: { es: 'Metalcore', en: 'Metalcore' },
  glamMetal: { es: 'Glam metal', en: 'Glam metal' },
  hardRock: { es: 'Hard rock', en: 'Hard rock' },
  classicRock: { es: 'Rock clásico', en: 'Classic rock' },
  alternativeRock: { es: 'Rock alternativo', en: 'Alternative rock' },
  progressiveRock: { es: 'Rock progresivo', en: 'Progressive rock' },
  psychedelicRock: { es: 'Rock psicodélico', en: 'Psychedelic rock' },
  urbanRock: { es: 'Rock urbano', en: 'Urban rock' },
  bluesRock: { es: 'Blues rock', en: 'Blues rock' },
  stonerRock: { es: 'Stoner rock', en: 'Stoner rock' },
  grunge: { es: 'Grunge', en: 'Grunge' },
  punk: { es: 'Punk', en: 'Punk' },
  hardcore: { es: 'Hardcore', en: 'Hardcore' },
};

const GENRES = Object.keys(GENRE_NAMES);

module.exports = { GENRE_NAMES, GENRES };
