const PARTICLES = ['de', 'del', 'el', 'la', 'las', 'los', 'y', 'da', 'do', 'dos', 'am', 'upon'];

// Latin letters only: elsewhere a capital can be longer than its letter, or not in use.
const capitalizeWord = (word) => word.replace(/^[a-zà-þ]/, (letter) => letter.toUpperCase());

/** "alcalá de henares" gives "Alcalá de Henares". A name with any capital stays as typed. */
const capitalizeCityName = (name) =>
  name === name.toLowerCase()
    ? name.replace(/[\p{L}\p{M}'’]+/gu, (word, offset) =>
        offset > 0 && PARTICLES.includes(word) ? word : capitalizeWord(word),
      )
    : name;

module.exports = { capitalizeCityName };
