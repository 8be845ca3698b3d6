import {
  mdiCartOutline,
  mdiChevronLeft,
  mdiChevronRight,
  mdiClose,
  mdiCloudAlertOutline,
  mdiLinkVariantOff,
  mdiMagnify,
  mdiMinus,
  mdiPlus,
  mdiStoreSearchOutline,
  mdiStorefrontOutline,
  mdiWhatsapp,
} from '@mdi/js';

import { html } from './html';

const ICON_PATHS = {
  'cart-outline': mdiCartOutline,
  'chevron-left': mdiChevronLeft,
  'chevron-right': mdiChevronRight,
  close: mdiClose,
  'cloud-alert-outline': mdiCloudAlertOutline,
  'link-variant-off': mdiLinkVariantOff,
  magnify: mdiMagnify,
  minus: mdiMinus,
  plus: mdiPlus,
  'store-search-outline': mdiStoreSearchOutline,
  'storefront-outline': mdiStorefrontOutline,
  whatsapp: mdiWhatsapp,
};

export type IconName = keyof typeof ICON_PATHS;

export const renderIcon = (name: IconName) =>
  html`<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[name]}" /></svg>`;
