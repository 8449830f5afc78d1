// Chromium omits a MediaQueryList's change event when `matches` is read between the change and the next
// frame. `useColorScheme` reads it in every render, so a second list, which nothing reads, supplies the events.
const createList = window.matchMedia.bind(window);

window.matchMedia = (query): MediaQueryList => {
  const list = createList(query);
  createList(query).addEventListener('change', ({ matches, media }) => {
    list.dispatchEvent(new MediaQueryListEvent('change', { matches, media }));
  });
  return list;
};
