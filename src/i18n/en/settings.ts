import type { settings as spanish } from '../es/settings';

export const settings: typeof spanish = {
  errors: {},
  itemTypes: {},
  saved: 'Changes saved',
  example: 'Example',
  sections: {
    phone: 'This phone',
    store: 'Your store',
    otherMembers: 'Also on this phone',
    account: 'Your account',
  },
  notifications: 'Notifications',
  notificationsHint: 'Low stock, received orders and changes that failed to upload',
  staffNotificationsHint: 'If a change fails to upload',
  theme: 'Theme',
  themes: {
    light: 'Light',
    dark: 'Dark',
    system: 'System',
  },
  language: 'Language',
  links: {
    StoreDetails: {
      title: 'Store details',
      hint: 'Name, RFC and time zone',
    },
    PaymentSettings: {
      title: 'Payments',
      hint: 'Rounding, vouchers, top-ups and bills',
    },
    ReceiptSettings: {
      title: 'Receipt',
      hint: 'Footer and paper width',
    },
    ScaleSettings: {
      title: 'Scale labels',
      hint: 'How to read their barcode',
    },
    StorefrontSettings: {
      title: 'Online store',
      hint: 'Publish and share the link',
    },
    InvoiceSettings: {
      title: 'Invoicing',
      hint: 'Tax details and seal',
    },
  },
  timezoneHint: 'The time zone decides the day of each sale.',
  createPin: 'Create PIN',
  changePin: 'Change PIN',
  pinHint: 'To share this phone',
  signOutMember: 'Sign {{name}} out',
  receipt: {
    footer: 'Receipt footer',
    footerHint: 'A thank-you, your hours or your phone number.',
    paperWidth: 'Paper width',
    paperWidthHint: 'For the PDF and for printing without Bluetooth.',
    exampleLine: '0.750 kg Tomato',
  },
  scale: {
    hint: 'Print a label and adjust until its 13 digits split as they do here.',
    valueType: 'The label carries',
    prefixLength: 'Prefix digits',
    valueLength: {
      weight: 'Weight digits',
      price: 'Price digits',
    },
    parts: {
      prefix: 'Prefix',
      item: 'Product',
      weight: 'Weight',
      price: 'Price',
    },
    example: {
      weight: 'Example: 0.750 kg of product 12',
      price: 'Example: $22.50 of product 12',
    },
  },
  deletion: {
    irreversible: 'This cannot be undone.',
    submit: 'Delete permanently',
    store: {
      title: 'Delete store and account',
      question: 'Delete {{store}}?',
      consequences: [
        'Products, sales, customers, debts and invoices are erased, including anything not yet uploaded.',
        'Your account and your team’s are deleted.',
        'Your paid plan is canceled and your online store is taken down.',
      ],
      export: 'Export my data first',
      done: 'Your store and account were deleted',
    },
    account: {
      title: 'Delete my account',
      question: 'Delete your account?',
      consequences: [
        'You lose access to the store on every phone.',
        'Anything not yet uploaded from other phones will not reach the owner.',
      ],
      retained: 'Your sales and closes stay in the store, under your name.',
      done: 'Your account was deleted',
    },
  },
};
