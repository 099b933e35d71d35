export const en = {
  map: {
    label: 'Map',
    preview: 'The place on the map',
    unavailable: 'Map unavailable',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    myPosition: 'My position',
    position: {
      refused: 'Access to your position was refused. Move the map by hand.',
      unknown: 'Your position could not be found. Move the map by hand.',
    },
    pin: 'Pin',
    tapForPin: 'Tap the map to place the pin.',
    placePin: 'Place the pin',
    removePin: 'Remove the pin',
    type: 'Type',
    search: 'Town, postal code, coordinates or link',
    noTown: 'No town was found. Try the nearest large one.',
    swap: 'Swap them',
    noMinus: 'In Morocco, a longitude has a minus sign.',
    addMinus: 'Add it',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const fr = {
  map: {
    label: 'Carte',
    preview: 'Le lieu sur la carte',
    unavailable: 'Carte indisponible',
    zoomIn: 'Zoomer',
    zoomOut: 'Dézoomer',
    myPosition: 'Ma position',
    position: {
      refused: 'L’accès à votre position a été refusé. Déplacez la carte à la main.',
      unknown: 'Votre position est introuvable. Déplacez la carte à la main.',
    },
    pin: 'Repère',
    tapForPin: 'Touchez la carte pour placer le repère.',
    placePin: 'Placer le repère',
    removePin: 'Retirer le repère',
    type: 'Saisir',
    search: 'Ville, code postal, coordonnées ou lien',
    noTown: 'Aucune ville trouvée. Essayez la grande ville la plus proche.',
    swap: 'Les inverser',
    noMinus: 'Au Maroc, la longitude prend un signe moins.',
    addMinus: 'L’ajouter',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const ar = {
  map: {
    label: 'الخريطة',
    preview: 'المكان على الخريطة',
    unavailable: 'الخريطة غير متاحة',
    zoomIn: 'تكبير',
    zoomOut: 'تصغير',
    myPosition: 'موقعي',
    position: {
      refused: 'رُفض الوصول إلى موقعك. حرّك الخريطة بيدك.',
      unknown: 'تعذّر تحديد موقعك. حرّك الخريطة بيدك.',
    },
    pin: 'العلامة',
    tapForPin: 'المس الخريطة لوضع العلامة.',
    placePin: 'وضع العلامة',
    removePin: 'إزالة العلامة',
    type: 'كتابة',
    search: 'مدينة أو رمز بريدي أو إحداثيات أو رابط',
    noTown: 'لم يُعثر على مدينة. جرّب أقرب مدينة كبيرة.',
    swap: 'عكسهما',
    noMinus: 'في المغرب، يُكتب خط الطول بإشارة ناقص.',
    addMinus: 'إضافتها',
  },
};
