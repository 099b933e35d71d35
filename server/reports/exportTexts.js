import { ORDER_WORDS } from '../../utils/orders/orderWords.js';

const en = {
  sheet: 'Orders',
  headings: {
    number: 'Number',
    placedAt: 'Date',
    status: 'Status',
    customer: 'Customer',
    phone: 'Phone',
    items: 'Items',
    subtotal: 'Subtotal (DH)',
    saving: 'Promotion (DH)',
    fee: 'Delivery fee (DH)',
    total: 'Total (DH)',
    revenue: 'Revenue (DH)',
    payment: 'Payment',
    source: 'Source',
    fulfilment: 'Type',
    area: 'Area',
    address: 'Address',
    courier: 'Courier',
    notes: 'Note',
  },
  ...ORDER_WORDS.en,
};

/** @type {typeof en} */
const fr = {
  sheet: 'Commandes',
  headings: {
    number: 'Numéro',
    placedAt: 'Date',
    status: 'Statut',
    customer: 'Client',
    phone: 'Téléphone',
    items: 'Articles',
    subtotal: 'Sous-total (DH)',
    saving: 'Promotion (DH)',
    fee: 'Frais de livraison (DH)',
    total: 'Total (DH)',
    revenue: 'Chiffre d’affaires (DH)',
    payment: 'Paiement',
    source: 'Origine',
    fulfilment: 'Type',
    area: 'Zone',
    address: 'Adresse',
    courier: 'Livreur',
    notes: 'Note',
  },
  ...ORDER_WORDS.fr,
};

/** @type {typeof en} */
const ar = {
  sheet: 'الطلبات',
  headings: {
    number: 'الرقم',
    placedAt: 'التاريخ',
    status: 'الحالة',
    customer: 'الزبون',
    phone: 'الهاتف',
    items: 'المنتجات',
    subtotal: 'المجموع الفرعي (درهم)',
    saving: 'العرض (درهم)',
    fee: 'رسوم التوصيل (درهم)',
    total: 'المجموع (درهم)',
    revenue: 'المداخيل (درهم)',
    payment: 'الدفع',
    source: 'المصدر',
    fulfilment: 'النوع',
    area: 'المنطقة',
    address: 'العنوان',
    courier: 'الموزّع',
    notes: 'ملاحظة',
  },
  ...ORDER_WORDS.ar,
};

export const EXPORT_TEXTS = { en, fr, ar };
