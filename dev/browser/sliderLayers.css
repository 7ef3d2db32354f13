/*
 * iOS and Android animate a view's transform and opacity without redrawing it. A browser does so
 * only for an element that has its own compositor layer.
 */
[data-testid^='comparison-clip'],
[data-testid='comparison-handle'] {
  will-change: transform;
}

[data-testid^='comparison-label'] {
  will-change: opacity;
}
