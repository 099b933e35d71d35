export const en = {
  checklist: {
    title: 'Getting started',
    progress: '{{done}} of {{all}}',
    steps: {
      products: 'Add your first product',
      pin: 'Put the store on the map',
      hours: 'Set your opening hours',
      area: 'Draw a delivery area',
      courier: 'Invite a courier',
    },
    done: {
      products: 'First product added',
      pin: 'Store on the map',
      hours: 'Opening hours set',
      area: 'Delivery area drawn',
      courier: 'A courier has joined',
    },
    hide: 'Do not show this again',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const fr = {
  checklist: {
    title: 'Pour démarrer',
    progress: '{{done}} sur {{all}}',
    steps: {
      products: 'Ajoutez un premier produit',
      pin: 'Placez la boutique sur la carte',
      hours: 'Indiquez vos horaires',
      area: 'Tracez une zone de livraison',
      courier: 'Invitez un livreur',
    },
    done: {
      products: 'Premier produit ajouté',
      pin: 'Boutique placée sur la carte',
      hours: 'Horaires indiqués',
      area: 'Zone de livraison tracée',
      courier: 'Un livreur vous a rejoint',
    },
    hide: 'Ne plus afficher',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const ar = {
  checklist: {
    title: 'خطوات البداية',
    progress: '{{done}} من {{all}}',
    steps: {
      products: 'أضف أول منتج',
      pin: 'ضع المتجر على الخريطة',
      hours: 'حدِّد أوقات العمل',
      area: 'ارسم منطقة توصيل',
      courier: 'ادعُ موزّعًا',
    },
    done: {
      products: 'أُضيف أول منتج',
      pin: 'المتجر على الخريطة',
      hours: 'حُدِّدت أوقات العمل',
      area: 'رُسمت منطقة توصيل',
      courier: 'انضم موزّع',
    },
    hide: 'لا تعرضها مجددًا',
  },
};
