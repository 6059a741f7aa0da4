/** All the text that a widget can show. None of it is the couple's. */
export const WIDGET_CAPTIONS = {
  ready: "Thinking of you",
  unpaired: "Open Twomorrow",
  sent: "Sent with love",
  rateLimited: "Just sent",
  needsNetwork: "Needs network",
  failed: "Couldn’t send",
};
