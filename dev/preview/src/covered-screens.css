/*
 * On a phone, a covered screen keeps its size. The web stack hides it with `display: none`, so its
 * lists would measure zero height and render every loaded row.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
