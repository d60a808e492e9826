// The text of the app's Privacy screen and of the public web pages. It describes what the models
// store and for how long, so it must change with them.
const es = {
  title: 'Política de privacidad',
  summary:
    'Guardamos lo justo para que Estruendo funcione. No vendemos tus datos ni los usamos para publicidad.',
  sections: {
    account: {
      title: 'Si tienes cuenta',
      paragraphs: [
        'Guardamos tu correo para identificarte y enviarte el código de acceso. Si entras con Google, solo le pedimos tu correo y el identificador de tu cuenta.',
        'Guardamos lo que añades a tu perfil (nombre, foto, biografía, ciudad, país y géneros) y tus preferencias de avisos. Tu perfil no se muestra a otros fans. La foto se guarda sin metadatos, en una dirección que solo puede abrir quien la conozca.',
        'Tus favoritos, rondas de trivia, resultados, setlists y logros se conservan hasta que los borres o elimines tu cuenta. Los avisos, los votos y los reportes caducan a los 90 días.',
      ],
    },
    guests: {
      title: 'Con o sin cuenta',
      paragraphs: [
        'Para frenar abusos contamos las peticiones de códigos y de IA con una huella irreversible del correo o de la dirección IP, que caduca en 2 días como máximo.',
        'Los registros técnicos del alojamiento anotan la dirección IP, la hora y la dirección web de cada petición.',
      ],
    },
    ai: {
      title: 'Inteligencia artificial',
      paragraphs: [
        'Solo con tu permiso enviamos datos a un modelo de IA, que puede ser de un proveedor externo. El asistente recibe tus últimos mensajes, tu ciudad, tu país, tus géneros y tus bandas y eventos favoritos. El recomendador y el generador de setlists reciben solo lo que eliges en ellos. Nunca añadimos tu nombre ni tu correo.',
        'La conversación caduca a los 365 días, y puedes borrarla antes. Las recomendaciones y los setlists generados que no guardes caducan a los 30 días. Si reportas una respuesta, el equipo de edición la lee sin tu pregunta y sin saber quién eres. Puedes retirar tu permiso en Ajustes.',
      ],
    },
    processors: {
      title: 'Quién más interviene',
      paragraphs: [
        'Google Firebase aloja las cuentas y los datos, y un proveedor de correo entrega los códigos.',
        'Los vídeos y sus miniaturas se cargan desde YouTube, y algunas imágenes desde el blog u otras webs. Esos sitios ven tu dirección IP y aplican sus propias políticas, igual que las páginas de entradas.',
        'Si dictas una pregunta, la transcribe el servicio de voz de tu teléfono. Nosotros no recibimos el audio.',
      ],
    },
    phone: {
      title: 'En tu teléfono',
      paragraphs: [
        'La app guarda tu sesión cifrada, una copia de tus datos para usarla sin conexión y los cambios pendientes de enviar. Todo eso se borra al cerrar sesión. No accedemos a tu ubicación ni a tus contactos, y no leemos tu calendario.',
      ],
    },
    deletion: {
      title: 'Eliminar tu cuenta',
      paragraphs: [
        'En Estruendo, abre Perfil, Ajustes, «Eliminar mi cuenta» y escribe ELIMINAR. Si ya no tienes la app, pídenoslo escribiendo desde el correo de tu cuenta.',
        'El acceso termina al instante. En 30 días como máximo borramos tu perfil, tu correo, tus fotos, favoritos, rondas, votos, resultados, setlists, logros, conversaciones, reportes y avisos.',
        'Solo quedan los totales anónimos de las batallas y, si editabas el catálogo, lo que publicaste, sin vínculo contigo.',
      ],
    },
    contact: {
      title: 'Tus derechos',
      paragraphs: [
        'Desde la app puedes corregir tu perfil y descargar tus datos. También puedes oponerte a su uso, pedir que lo limitemos o reclamar ante la autoridad de protección de datos de tu país. Para cualquier petición, escríbenos:',
      ],
    },
  },
};

const en = {
  title: 'Privacy policy',
  summary:
    "We keep just what Estruendo needs to work. We don't sell your data or use it for advertising.",
  sections: {
    account: {
      title: 'If you have an account',
      paragraphs: [
        'We keep your e-mail address to identify you and send your sign-in code. If you sign in with Google, we ask it only for your e-mail address and your account identifier.',
        'We keep what you add to your profile (name, photo, bio, city, country and genres) and your notification choices. Your profile is not shown to other fans. The photo is stored without metadata, at an address that only someone who knows it can open.',
        'Your favourites, trivia rounds, results, setlists and achievements are kept until you delete them or your account. Notifications, votes and reports expire after 90 days.',
      ],
    },
    guests: {
      title: 'With or without one',
      paragraphs: [
        'To stop abuse we count code and AI requests by an irreversible fingerprint of the e-mail or IP address, which expires within 2 days.',
        "Our host's technical logs record the IP address, time and web address of each request.",
      ],
    },
    ai: {
      title: 'Artificial intelligence',
      paragraphs: [
        "Only with your consent do we send data to an AI model, which may be an outside provider's. The assistant receives your latest messages, your city, country and genres, and your favourite bands and events. The recommender and the setlist generator receive only what you choose in them. We never add your name or e-mail address.",
        "The conversation expires after 365 days, and you can delete it sooner. Recommendations and generated setlists that you don't save expire after 30 days. If you report an answer, our editors read it without your question and without knowing who you are. You can withdraw your consent in Settings.",
      ],
    },
    processors: {
      title: 'Who else is involved',
      paragraphs: [
        'Google Firebase hosts the accounts and the data, and a mail provider delivers the codes.',
        'Videos and their thumbnails load from YouTube, and some images from the blog or other websites. Those sites see your IP address and apply their own policies, as do ticket pages.',
        "If you dictate a question, your phone's speech service transcribes it. We don't receive the audio.",
      ],
    },
    phone: {
      title: 'On your phone',
      paragraphs: [
        "The app stores your encrypted session, a copy of your data for offline use and the changes waiting to be sent. All of that is erased when you sign out. We don't access your location or contacts, and we don't read your calendar.",
      ],
    },
    deletion: {
      title: 'Delete your account',
      paragraphs: [
        'In Estruendo, open Profile, Settings, “Delete my account” and type DELETE. If you no longer have the app, ask us by writing from the e-mail address of your account.',
        'Access ends at once. Within 30 days we erase your profile, e-mail address, photos, favourites, rounds, votes, results, setlists, achievements, conversations, reports and notifications.',
        'All that stays is the anonymous battle totals and, if you edited the catalogue, what you published, with no link to you.',
      ],
    },
    contact: {
      title: 'Your rights',
      paragraphs: [
        "In the app you can correct your profile and download your data. You can also object to its use, ask us to restrict it, or complain to your country's data protection authority. For any request, write to us:",
      ],
    },
  },
};

module.exports = { PRIVACY_POLICY: { es, en } };
