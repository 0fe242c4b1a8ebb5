/** Each value is unique in the database, so that a search for it finds only this person's data. */
export const PERSON = {
  fullName: 'Zubaida Qahtan Almaqtari',
  dob: '1961-09-23',
  phone: '+967778642097',
  newPhone: '+967779753108',
  documentNumber: 'ZQ55501234',
  address: { governorate: 'YE-SA', district: 'Bustan Sultan', landmark: 'Turquoise gate' },
  device: {
    installationId: '5f0c1d52-7f0e-4c57-9a55-3c2b6e1d9a41',
    model: 'Fairphone 5',
    system: 'Android 14',
    appVersion: '1.0.0',
  },
};

/** Typed into every free-text field, by the person and by those who deal with them. */
export const NOTE = 'About Zubaida';
