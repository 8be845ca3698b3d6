import type { printing as spanish } from '../es/printing';

export const printing: typeof spanish = {
  errors: {
    bluetooth_denied: "Allow Marchante to use Bluetooth in the phone's settings.",
    bluetooth_off: "Turn on the phone's Bluetooth.",
    bluetooth_unsupported: 'This phone has no Bluetooth LE.',
    printer_unreachable: 'The printer does not answer. Check that it is on and nearby.',
    printer_unsupported: 'That device is not a compatible printer.',
  },
  title: 'Printer',
  notPrinted: 'Not printed. {{reason}}',
  drawerNotOpened: 'The drawer did not open. {{reason}}',
  linkHint: 'Bluetooth receipts and cash drawer',
  search: {
    introTitle: 'Print your receipts',
    introMessage:
      'Turn on your 58 or 80 mm Bluetooth thermal printer and put it near the phone. It needs no signal.',
    start: 'Find printer',
    again: 'Search again',
    searching: 'Searching…',
    connecting: 'Connecting…',
    printers: 'Printers',
    otherDevices: 'Other devices',
    failedTitle: 'Could not search',
    openSettings: 'Open settings',
    missingTitle: 'Yours is not listed?',
    missingMessage:
      'Check that it is on and that no other phone is using it. It needs Bluetooth 4.0 (BLE). On Android 11 or earlier, also turn on location.',
  },
  paired: "This phone's printer",
  automatic: 'Automatically',
  switches: {
    printsReceipts: { label: 'Print every sale', hint: 'The receipt prints when it is paid' },
    printsCloses: { label: 'Print the close', hint: 'It prints when you close your register' },
    printsLabels: { label: 'Print labels', hint: "When a single product's price changes" },
    opensDrawer: { label: 'Open the drawer', hint: 'Whenever cash comes in or goes out' },
  },
  openDrawer: 'Open the drawer now',
  testPage: {
    print: 'Print test page',
    title: 'Test page',
    footer: 'If the rules stop short of the edge or break in two, change the paper width.',
  },
  removal: {
    action: 'Remove printer',
    title: 'Remove {{name}}?',
    message: 'This phone will stop printing on it. You can find it again at any time.',
  },
};
