/** The content tags that a partner can avoid, with their display names. */
export const TOPIC_LABELS = {
  money: "Money",
  sex: "Sex",
  exes: "Past relationships",
  children: "Having children",
  family: "Family",
  faith: "Faith",
  health: "Health",
  loss: "Loss and grief",
  work: "Work",
  body: "Body and looks",
  food: "Food",
  alcohol: "Alcohol",
  commitment: "Marriage and commitment",
  childhood: "Childhood",
};

export const TOPICS = Object.keys(TOPIC_LABELS);

export function hasAvoidedTopic(contentItem, avoidedTopics) {
  return contentItem.tags.some((tag) => avoidedTopics.includes(tag));
}
