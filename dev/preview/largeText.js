import {Dimensions} from 'react-native';

// Browsers have no font-size setting that react-native-web would follow, so
// this does to the page what a phone's setting does to Text and TextInput.

// React keeps a component's props on the fiber above its element's.
const propsOf = element => {
  const key = Object.keys(element).find(name =>
    name.startsWith('__reactFiber'),
  );
  let fiber = element[key];
  while (!/^Text(Input)?\d*$/.test(fiber.type.displayName ?? fiber.type.name)) {
    fiber = fiber.return;
  }
  return fiber.memoizedProps;
};

const enlarge = (element, fontScale) => {
  const {allowFontScaling = true, maxFontSizeMultiplier = Infinity} =
    propsOf(element);
  const scale = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier)
    : 1;
  const {fontSize, lineHeight} = getComputedStyle(element);
  element.dataset.enlarged = true;
  element.style.fontSize = `calc(${fontSize} * ${scale})`;
  element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
};

const imitateFontScale = fontScale => {
  const enlargeNewText = () => {
    Dimensions.get('window').fontScale = fontScale;
    document
      .querySelectorAll(':is([dir=auto], [dir=auto] span):not([data-enlarged])')
      .forEach(element => enlarge(element, fontScale));
  };
  new MutationObserver(enlargeNewText).observe(document.body, {
    childList: true,
    subtree: true,
  });
};

export {imitateFontScale};
