import { darkColors, lightColors } from '../../src/theme/colors';
import { findMatches, readText } from './projectFiles';

interface ColorSet {
  colors: { color: { components: Record<'red' | 'green' | 'blue', string> } }[];
}

const EXPECTED_BACKGROUNDS = [lightColors.background, darkColors.background];

test('has the backgrounds of the light and the dark theme on Android', () => {
  const backgrounds = ['values', 'values-night']
    .map(directory => readText(`android/app/src/main/res/${directory}/colors.xml`))
    .flatMap(xml => findMatches(xml, /name="background">(#\w+)/g));

  expect(backgrounds).toEqual(EXPECTED_BACKGROUNDS);
});

test('has the backgrounds of the light and the dark theme on iOS', () => {
  const { colors }: ColorSet = JSON.parse(
    readText('ios/Craftslip/Images.xcassets/LaunchBackground.colorset/Contents.json'),
  );
  const backgrounds = colors
    .map(({ color }) => color.components)
    .map(({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', ''));

  expect(backgrounds).toEqual(EXPECTED_BACKGROUNDS);
});
