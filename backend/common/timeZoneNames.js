const TIME_ZONE_NAMES = {
  'Europe/Madrid': { es: 'Península y Baleares', en: 'Mainland and Balearics' },
  'Atlantic/Canary': { es: 'Canarias', en: 'Canary Islands' },
  'America/Mexico_City': { es: 'Centro (Ciudad de México)', en: 'Central (Mexico City)' },
  'America/Cancun': { es: 'Sureste (Cancún)', en: 'Southeast (Cancún)' },
  'America/Ciudad_Juarez': { es: 'Ciudad Juárez', en: 'Ciudad Juárez' },
  'America/Hermosillo': {
    es: 'Pacífico (Hermosillo, Mazatlán)',
    en: 'Pacific (Hermosillo, Mazatlán)',
  },
  'America/Matamoros': {
    es: 'Frontera noreste (Matamoros, Reynosa)',
    en: 'Northeast border (Matamoros, Reynosa)',
  },
  'America/Tijuana': { es: 'Noroeste (Tijuana, Mexicali)', en: 'Northwest (Tijuana, Mexicali)' },
  'America/Santiago': { es: 'Santiago y casi todo Chile', en: 'Santiago and most of Chile' },
  'America/Punta_Arenas': { es: 'Aysén y Magallanes', en: 'Aysén and Magallanes' },
  'Pacific/Easter': { es: 'Isla de Pascua', en: 'Easter Island' },
  'America/Guayaquil': { es: 'Quito y Guayaquil', en: 'Quito and Guayaquil' },
  'Pacific/Galapagos': { es: 'Galápagos', en: 'Galápagos' },
  'Europe/Lisbon': { es: 'Lisboa y Madeira', en: 'Lisbon and Madeira' },
  'America/Sao_Paulo': { es: 'Brasilia y São Paulo', en: 'Brasília and São Paulo' },
  'America/Manaus': { es: 'Manaos', en: 'Manaus' },
  'America/New_York': { es: 'Este (Nueva York, Miami)', en: 'Eastern (New York, Miami)' },
  'America/Chicago': { es: 'Centro (Chicago, Houston)', en: 'Central (Chicago, Houston)' },
  'America/Denver': { es: 'Montaña (Denver)', en: 'Mountain (Denver)' },
  'America/Los_Angeles': { es: 'Pacífico (Los Ángeles)', en: 'Pacific (Los Angeles)' },
  'America/Phoenix': { es: 'Arizona', en: 'Arizona' },
  'America/Anchorage': { es: 'Alaska', en: 'Alaska' },
  'America/Adak': { es: 'Islas Aleutianas', en: 'Aleutian Islands' },
  'Pacific/Honolulu': { es: 'Hawái', en: 'Hawaii' },
  'America/St_Johns': { es: 'Terranova', en: 'Newfoundland' },
  'Europe/Moscow': { es: 'Moscú', en: 'Moscow' },
  'Australia/Sydney': { es: 'Sídney y Melbourne', en: 'Sydney and Melbourne' },
  'Asia/Shanghai': { es: 'Pekín y Shanghái', en: 'Beijing and Shanghai' },
  'Asia/Jakarta': { es: 'Yakarta', en: 'Jakarta' },
};

/** A zone without a translated name takes the city that ends its IANA name. */
const getTimeZoneName = (timeZone, language) =>
  TIME_ZONE_NAMES[timeZone]?.[language] ?? timeZone.split('/').pop().replace(/_/g, ' ');

module.exports = { getTimeZoneName };
