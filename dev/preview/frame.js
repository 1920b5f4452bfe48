const wideWindowQuery = matchMedia('(min-width: 700px)');
const isFullscreen = new URLSearchParams(location.search).has('fullscreen');

// react-native-web's Dimensions reads visualViewport. Reporting the body's size
// there makes useWindowDimensions measure the frame instead of the window.
window.visualViewport = {
  scale: 1,
  get width() {
    return document.body.clientWidth;
  },
  get height() {
    return document.body.clientHeight;
  },
  addEventListener(_eventType, listener) {
    new ResizeObserver(listener).observe(document.body);
  },
};

export const isFrameVisible = () => wideWindowQuery.matches && !isFullscreen;

export const subscribeToFrame = listener => {
  wideWindowQuery.addEventListener('change', listener);
  return () => wideWindowQuery.removeEventListener('change', listener);
};

const updateFrameClass = () => {
  document.documentElement.classList.toggle('framed', isFrameVisible());
};

updateFrameClass();
subscribeToFrame(updateFrameClass);
