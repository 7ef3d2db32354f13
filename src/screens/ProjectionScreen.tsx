export function ProjectionScreen(): null {
  return null;
}
