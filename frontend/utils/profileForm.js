export const toProfileFormValues = ({ avatarUrl, displayName, bio, genres, country, city }) => ({
  avatarUrl,
  displayName,
  bio,
  genres,
  country,
  city: city ?? '',
});

const toProfileFields = (values) => ({
  ...values,
  displayName: values.displayName.trim(),
  bio: values.bio.trim(),
  city: values.city.trim() || null,
});

/** Returns the input of `updateProfile`: only the changes, so another phone's edits survive. */
export const getProfileChanges = (values, initialValues) => {
  const initialFields = toProfileFields(initialValues);
  return Object.fromEntries(
    Object.entries(toProfileFields(values)).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialFields[name]),
    ),
  );
};
