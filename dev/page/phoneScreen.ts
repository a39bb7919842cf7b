import './phoneScreen.css';

// React Native Web takes the window's size from the visual viewport, and some libraries read it as
// they load. So this is imported first, and makes that viewport the phone's screen.
const screen = () => document.querySelector('#root')!;

Object.defineProperties(visualViewport, {
  width: { get: () => screen().clientWidth },
  height: { get: () => screen().clientHeight },
  scale: { value: 1 },
});
