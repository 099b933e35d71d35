export const en = {
  store: {
    setup: 'Set up your store',
    open: 'Open my store',
    name: 'Store name',
    businessType: 'Type of business',
    phone: 'Phone',
    address: 'Address',
    types: { grocery: 'Grocery', restaurant: 'Restaurant', handcraft: 'Handcraft', other: 'Other' },
    existsMessage:
      'It was set up on another device. What you typed here was not saved: you can change its details in More.',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const fr = {
  store: {
    setup: 'Votre boutique',
    open: 'Ouvrir ma boutique',
    name: 'Nom de la boutique',
    businessType: 'Type de commerce',
    phone: 'Téléphone',
    address: 'Adresse',
    types: { grocery: 'Épicerie', restaurant: 'Restaurant', handcraft: 'Artisanat', other: 'Autre' },
    existsMessage:
      'Elle a été créée sur un autre appareil. Votre saisie n’a pas été enregistrée\u00a0: vous pourrez modifier ses informations dans Plus.',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const ar = {
  store: {
    setup: 'إعداد متجرك',
    open: 'افتح متجري',
    name: 'اسم المتجر',
    businessType: 'نوع النشاط',
    phone: 'الهاتف',
    address: 'العنوان',
    types: { grocery: 'بقالة', restaurant: 'مطعم', handcraft: 'صناعة تقليدية', other: 'نشاط آخر' },
    existsMessage: 'أُنشئ على جهاز آخر. لم يُحفظ ما كتبته هنا، ويمكنك تعديل معلوماته من «المزيد».',
  },
};
