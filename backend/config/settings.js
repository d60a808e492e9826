/** Returns the environment variable `name`. Cloud Functions exposes bound secrets the same way. */
const getRequiredSetting = (name) => {
  const value = process.env[name];
  if (!value) {
    throw new Error(`The setting ${name} is missing; see docs/deployment.md`);
  }
  return value;
};

module.exports = { getRequiredSetting };
