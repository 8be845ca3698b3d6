import type { team as spanish } from '../es/team';

export const team: typeof spanish = {
  errors: {
    invalid_invite_code: 'The code has 8 letters and digits.',
    invite_not_found: 'That code does not exist or was revoked. Check it letter by letter.',
    invite_expired: 'Code expired. Ask the owner for a new one.',
    invite_used: 'That code was already used. Each code works only once.',
    invite_for_other_member: 'That code is for someone else.',
    invite_for_other_phone:
      'Your user is deactivated. That code works only on the phone that holds your unsent sales.',
    invite_uploads_closed:
      'Your user is deactivated. Ask the owner to tap “Accept uploads” in Team, then use this same code.',
    member_limit_reached: 'The store’s plan allows no more members. Tell the owner.',
    item_discarded: 'This change was already discarded.',
    member_changed:
      'Another phone changed this member’s access. Open them again to see how it stands.',
    owner_not_editable: 'The owner’s access cannot be changed.',
  },
  itemTypes: { 'rejectedItem.delete': 'Discarded change' },
  add: 'Add member',
  name: 'Name',
  role: 'Role',
  roleHint: 'You can adjust their permissions once they join.',
  lockedAccess: {
    message:
      'They will take a seat, but find all their screens locked until you have the {{plan}} plan.',
    action: 'See plans',
  },
  inactive: 'Deactivated',
  offline: 'Go online to invite or edit members.',
  invitesFailed: 'The invites could not be loaded.',
  sections: {
    active: 'Members',
    invites: 'Unused codes',
    inactive: 'Deactivated',
    access: 'Access',
  },
  empty: {
    title: 'Invite your staff',
    message: 'Each joins with their own code and sees only what they need.',
  },
  seats: {
    used_one: '{{used}} of {{count}} seat',
    used_other: '{{used}} of {{count}} seats',
    unlimited: 'Unlimited members',
    plan: '{{plan}} plan',
    hint: 'Each active member and unused code takes a seat. As the owner, you do not.',
  },
  roleDescriptions: {
    owner: 'The owner always has every permission.',
    cashier: 'Sells and closes their register. Never sees costs, profit or other shifts.',
    stock: 'Counts stock and receives orders. Can see costs.',
  },
  permissionGroups: {
    counter: 'At the counter',
    customers: 'Customers',
    goods: 'Goods',
  },
  permissions: {
    sell: 'Sell and close their register',
    moveCash: 'Move cash in and out',
    applyDiscounts: 'Give discounts',
    processReturns: 'Process returns',
    takeCustomerPayments: 'Take customer payments',
    editCustomers: 'Add and edit customers',
    issueInvoices: 'Issue invoices',
    editCatalog: 'Edit products and prices',
    manageInventory: 'Count and adjust stock',
    managePurchasing: 'Order and receive purchases',
    viewCost: 'See costs',
  },
  invite: {
    title: 'Invite',
    create: 'Create code',
    qr: 'Invite QR code',
    expires: 'Expires {{time}}',
    validity: 'Single use · Expires {{time}}',
    instructions:
      'On their phone: “I have a code”. On a shared one: More › Switch user › Add someone else.',
    whatsApp: 'Send by WhatsApp',
    message:
      'Hello, {{name}}. To join {{store}}, open the Marchante app and tap “I have a code”. It expires {{time}}. Your code: {{code}}',
    revoke: 'Revoke code',
    revokeTitle: 'Revoke this code?',
    revokeMessage: '{{name}} will no longer be able to join with it.',
    unusable: 'This code expired or was revoked',
    joined: '{{name}} has joined',
    joinedHint: 'You can adjust their permissions from Team.',
  },
  reinvite: 'Create a new code',
  reinviteHint: 'To sign in on another phone, or after a forgotten PIN.',
  reinviteInactiveHint: 'Only if their phone asks them to sign in again to upload their sales.',
  revokeSessions: {
    action: 'Sign out everywhere',
    hint: 'If they lost a phone.',
    title: 'Sign {{name}} out everywhere?',
    message:
      'Use this for a lost phone. Every phone will need a new code; their pending sales upload when they sign in again.',
    confirm: 'Sign out',
    done: 'Signed out. Create a new code so that they can sign in again.',
  },
  reactivate: 'Reactivate',
  uploadPeriod:
    'They can no longer view or sell. Their phone can still upload pending sales until {{date}}.',
  uploadPeriodEnded: 'They have no access. Their phone cannot upload sales either.',
  statusChanges: {
    deactivate: {
      action: 'Deactivate',
      title: 'Deactivate {{name}}?',
      message:
        'They lose access as soon as their phone has signal. Sales that they have not uploaded will reach you for {{days}} days, and show in To review.',
    },
    endUploads: {
      action: 'End upload period',
      title: 'Stop accepting sales from {{name}}?',
      message:
        'Whatever is still pending on their phone will not reach you. Do this once everything is uploaded, or if the phone is lost.',
    },
    allowUploads: {
      action: 'Accept uploads',
      title: 'Accept pending sales from {{name}}?',
      message:
        'Their phone can upload them for {{days}} days. They still have no access to the store.',
    },
  },
  rejected: {
    settled: 'Settled',
    noneOpen: 'No rejected changes',
    noneSettled: 'Nothing settled yet',
    explanation:
      'When something that your team did cannot be saved in the store, you apply or discard it here.',
    offline: 'With no signal this list can be incomplete. Connect to apply changes.',
    apply: {
      action: 'Apply',
      title: 'Apply this change?',
      message:
        '"{{item}}" will be saved under {{member}}, with your permission and its original date.',
      confirm: 'Yes, apply',
      done: 'Change applied',
      failed: 'It could not be applied',
    },
    discard: {
      message:
        '"{{item}}" will not be applied, and will be deleted from {{member}}’s phone. This cannot be undone.',
      confirm: 'Yes, discard',
      done: 'Change discarded',
    },
    settlements: { applied: 'Applied', discarded: 'Discarded' },
    reasons: {
      member_inactive: 'It arrived after the member was deactivated.',
      permission_denied: 'The member did not have permission when the change arrived.',
      phone_not_registered: 'It was made on a phone that the store does not recognize.',
      not_found:
        'It depends on something that is not in the store, perhaps another rejected change.',
      return_over_quantity: 'That had already been returned on another phone.',
      shift_required: 'It refunds cash, and no register was open.',
      order_already_received_payment_kept:
        'The order had already been received on another phone. The payment stayed as cash out.',
    },
  },
  review: {
    open: 'Open',
    resolved: 'Reviewed',
    noneOpen: 'Nothing to review',
    noneResolved: 'Nothing reviewed yet',
    explanation:
      'Sales, returns and closes that were saved with something unusual, such as a different price, show here.',
    openShift: 'View close',
    subjects: '{{name}} and {{total}} more',
    openSale: 'View sale',
    resolve: 'Reviewed',
    reopen: 'Reopen',
    resolvedToast_one: 'Marked as reviewed',
    resolvedToast_other: '{{count}} marked as reviewed',
    openCustomer: 'View customer',
    openOrder: 'View order',
    offline: 'With no signal this list can be incomplete. Go online to mark items as reviewed.',
    tabHint_one: '{{count}} item to review',
    tabHint_other: '{{count}} items to review',
    select: {
      start: 'Select several',
      all: 'Select all',
      none: 'Clear selection',
      resolve: 'Mark as reviewed',
    },
    reasons: {
      member_inactive: 'It arrived after the member was deactivated.',
      permission_denied: 'The member no longer had permission for it.',
      plan_required: 'It uses a feature that your plan no longer includes.',
      over_credit_limit: 'The customer went over their credit limit.',
      payment_over_balance: 'The payment was larger than the debt.',
      store_credit_exceeded: 'More store credit was used than the customer had.',
      layaway_overpaid:
        'Another phone had already charged or closed the layaway. The surplus became store credit.',
      missing_customer: 'The customer no longer exists.',
      shift_closed: 'It arrived after its shift was closed.',
      missing_shift: 'The opening of its register did not arrive.',
      missing_product: 'It includes a product that is not in the catalog.',
      price_mismatch: 'A price differs from the catalog.',
      promotion_mismatch: 'A promotion does not match those of the store.',
      factor_mismatch: 'A presentation’s size differs from the catalog.',
      discount_not_permitted: 'A discount was given without permission.',
      time_corrected: 'The phone’s date was ahead. It was saved with its time of arrival.',
      rejected_with_cash: 'It was rejected, but its cash did move and counts in the register.',
      void_cash_mismatch:
        'The cash handed back differs from what was left to refund. The register counts what was handed back.',
      expected_cash_mismatch: 'The phone expected a different amount of cash than the store.',
      terminal_charge_mismatch: 'The terminal payment matches no approved charge.',
    },
  },
};
