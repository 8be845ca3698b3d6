import { escapeMarkup } from '@marchante/domain';

export const renderPage = (body: string) =>
  `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width">
  <title>Fake Mercado Pago</title>
  <body style="font:15px/1.9 sans-serif;max-width:52em;margin:auto;padding:1em">
  <h1>Fake Mercado Pago</h1>${body}`;

/** A button that posts to `action`. An empty action posts to the page's own address. */
export const renderForm = (action: string, label: string) =>
  `<form method="post" ${action && `action="${escapeMarkup(action)}"`} style="display:inline">
  <button>${escapeMarkup(label)}</button></form>`;
