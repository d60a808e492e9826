export const fakeDocumentPicker = {};
