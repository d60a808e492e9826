const { SIGN_IN_CODE_LIFETIME_MINUTES } = require('@estruendo/common/schemas/signIn');

const TEXTS_BY_LANGUAGE = {
  es: {
    subject: 'es tu código de Estruendo',
    instruction: 'Escribe este código en la app para entrar en Estruendo:',
    expiry: `Caduca en ${SIGN_IN_CODE_LIFETIME_MINUTES} minutos y solo sirve una vez. No lo compartas con nadie.`,
    notice: 'Si no lo pediste, ignora este correo: nadie puede entrar sin el código.',
  },
  en: {
    subject: 'is your Estruendo code',
    instruction: 'Enter this code in the app to sign in to Estruendo:',
    expiry: `It expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes and works only once. Don't share it with anyone.`,
    notice: "If you didn't ask for it, ignore this e-mail: nobody can sign in without the code.",
  },
};

/** Returns `{ subject, text, html }`. The subject starts with `code`, so a lock screen shows it. */
const buildSignInMail = (code, language) => {
  const { subject, instruction, expiry, notice } = TEXTS_BY_LANGUAGE[language];
  return {
    subject: `${code} ${subject}`,
    text: [instruction, code, expiry, notice].join('\n\n'),
    html: `<!doctype html>
<html lang="${language}">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
  </head>
  <body>
    <div style="max-width: 440px; margin: auto; padding: 24px; font: 16px/1.5 Helvetica, Arial, sans-serif">
      <h1 style="font-size: 22px; letter-spacing: 2px">ESTRUENDO</h1>
      <p>${instruction}</p>
      <p style="padding: 16px; border: 2px solid; font: bold 36px monospace; letter-spacing: 6px; text-align: center">${code}</p>
      <p>${expiry}</p>
      <p style="font-size: 14px">${notice}</p>
    </div>
  </body>
</html>`,
  };
};

module.exports = { buildSignInMail };
