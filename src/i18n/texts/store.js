export const en = {
  store: {
    steps: {
      identity: 'Set up your store',
      place: 'Where is it?',
      hours: 'When is it open?',
    },
    step: 'Step {{place}} of {{total}}',
    next: 'Next',
    open: 'Open my store',
    name: 'Store name',
    businessType: 'Type of business',
    phone: 'Phone',
    address: 'Address',
    postalCode: 'Postal code or town',
    postalCodeHint: 'It centres the map. Only a code is saved.',
    townFound: 'Map centred on {{town}}.',
    townUnknown: 'No place found. Move the map by hand.',
    pinCanWait: 'The pin on the map can wait: you can place it later, in More.',
    usualHours: 'These are the usual hours of your kind of business. Change what differs.',
    types: {
      grocery: 'Grocery',
      restaurant: 'Restaurant',
      handcraft: 'Handcraft',
      other: 'Other',
    },
    existsMessage:
      'It was set up on another device. What you typed here was not saved: you can change its details in More.',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const fr = {
  store: {
    steps: {
      identity: 'Votre boutique',
      place: 'Où se trouve-t-elle\u00a0?',
      hours: 'Quand est-elle ouverte\u00a0?',
    },
    step: 'Étape {{place}} sur {{total}}',
    next: 'Suivant',
    open: 'Ouvrir ma boutique',
    name: 'Nom de la boutique',
    businessType: 'Type de commerce',
    phone: 'Téléphone',
    address: 'Adresse',
    postalCode: 'Code postal ou ville',
    postalCodeHint: 'Pour centrer la carte. Seul un code est enregistré.',
    townFound: 'Carte centrée sur {{town}}.',
    townUnknown: 'Aucun lieu trouvé. Déplacez la carte à la main.',
    pinCanWait: 'Le repère sur la carte peut attendre\u00a0: vous le retrouverez dans Plus.',
    usualHours: 'Voici les horaires habituels de votre type de commerce. Modifiez ce qui diffère.',
    types: {
      grocery: 'Épicerie',
      restaurant: 'Restaurant',
      handcraft: 'Artisanat',
      other: 'Autre',
    },
    existsMessage:
      'Elle a été créée sur un autre appareil. Votre saisie n’a pas été enregistrée\u00a0: vous pourrez modifier ses informations dans Plus.',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const ar = {
  store: {
    steps: {
      identity: 'إعداد متجرك',
      place: 'أين يوجد؟',
      hours: 'متى يفتح؟',
    },
    step: 'الخطوة {{place}} من {{total}}',
    next: 'التالي',
    open: 'افتح متجري',
    name: 'اسم المتجر',
    businessType: 'نوع النشاط',
    phone: 'الهاتف',
    address: 'العنوان',
    postalCode: 'الرمز البريدي أو المدينة',
    postalCodeHint: 'لتوجيه الخريطة. لا يُحفظ إلا الرمز.',
    townFound: 'الخريطة الآن على {{town}}.',
    townUnknown: 'لم يُعثر على المكان. حرِّك الخريطة بيدك.',
    pinCanWait: 'يمكن تأجيل تحديد الموقع: ستجده لاحقًا في «المزيد».',
    usualHours: 'هذه هي الأوقات المعتادة لنشاطك. غيِّر ما يختلف عندك.',
    types: {
      grocery: 'بقالة',
      restaurant: 'مطعم',
      handcraft: 'صناعة تقليدية',
      other: 'نشاط آخر',
    },
    existsMessage: 'أُنشئ على جهاز آخر. لم يُحفظ ما كتبته هنا، ويمكنك تعديل معلوماته من «المزيد».',
  },
};
