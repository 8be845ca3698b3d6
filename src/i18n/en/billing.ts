import type { billing as spanish } from '../es/billing';

export const billing: typeof spanish = {
  errors: {
    purchase_refused: 'Mercado Pago refused the payment. Your plan is unchanged; try another card.',
    purchase_pending: 'Mercado Pago is still processing your payment.',
    purchase_incomplete:
      'The payment was not completed. Nothing was charged and your plan is unchanged.',
    payer_email_refused:
      'Mercado Pago refused that email. Use the email of your account in Mexico.',
  },
  itemTypes: {},
  planName: '{{plan}} plan',
  current: 'Your plan',
  perMonth: ' / month',
  freeFeatures: 'Checkout, catalog and cash close',
  includesPlan: 'Everything in {{plan}}',
  members_one: 'You and {{count}} employee',
  members_other: 'You and up to {{count}} employees',
  unlimitedMembers: 'Unlimited employees',
  featureGate: 'To use {{feature}} you need the {{plan}} plan.',
  memberGate: 'To add more people you need the {{plan}} plan.',
  ownerOnly: 'Only the owner can change the plan.',
  offline: 'Go online to change your plan.',
  keepsData: 'Prices are in Mexican pesos.\nA downgrade deletes nothing.',
  pricesFailed: 'The prices did not load',
  subscribe: 'Get {{plan}}',
  activated: 'Done. You now have the {{plan}} plan.',
  scheduled: 'Done. Your new {{plan}} plan starts on {{date}}.',
  restore: 'Restore purchase',
  restored: 'Your active plan is {{plan}}.',
  nothingToRestore: 'There is no approved payment yet.',
  purchase: {
    monthly: 'Every month',
    terms: 'You pay today and it renews every month.\nCancel at any time.',
    replacementTerms:
      'You pay today and it replaces your current subscription. Its remaining days are not refunded.',
    deferredTerms:
      'You pay nothing today. The first payment is on {{date}}, when your paid days end.',
    authorize: 'Authorize in Mercado Pago',
    email: 'Mercado Pago email',
    emailHint: 'The email of the account you will pay with.',
    submit: 'Pay with Mercado Pago',
    waiting: 'Waiting for the payment',
  },
  refused: {
    title: 'Payment refused',
    message:
      'Mercado Pago did not accept the payment for the {{plan}} plan. Nothing was charged; try another card.',
  },
  pending: {
    title: 'Payment in progress',
    message: 'The {{plan}} plan starts automatically as soon as Mercado Pago confirms the payment.',
    check: 'Check the payment',
  },
  change: {
    action: 'Renew with {{plan}}',
    title: 'Renew with {{plan}}?',
    message: 'You pay nothing today. Your next payment is for the {{plan}} plan.',
    confirm: 'Change',
  },
  cancel: {
    action: 'Cancel subscription',
    moveToFree: 'Move to Free',
    title: 'Cancel the subscription?',
    message: 'You keep your plan until the paid month ends. Nothing is deleted.',
    unpaidMessage: 'No paid days are left, so you will be on Free from today. Nothing is deleted.',
    confirm: 'Yes, cancel',
    keep: 'Keep it',
  },
  status: {
    renews: 'Your {{plan}} plan renews on {{date}}.',
    changes: 'You have {{plan}} until {{date}}. Then you move to {{nextPlan}}.',
    ends: 'There will be no more payments. You have {{plan}} until {{date}}.',
    renewalFailed: 'The renewal could not be charged',
    grace: 'Check your card in Mercado Pago. You keep {{plan}} until {{graceDate}}.',
    lapsed: 'Subscribe again to get your plan back. Your data is still saved.',
  },
};
