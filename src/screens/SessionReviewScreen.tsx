export function SessionReviewScreen(): null {
  return null;
}
