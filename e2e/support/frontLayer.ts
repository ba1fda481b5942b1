/**
 * Matches the elements that a user can currently reach: those in the active modal if one is open,
 * and otherwise all that are not on a covered screen.
 */
export const FRONT_LAYER_SELECTOR = ['[role="dialog"] *', 'body:not(:has([role="dialog"])) *']
  .map(selector => `${selector}:not([aria-hidden="true"] *)`)
  .join(', ');
