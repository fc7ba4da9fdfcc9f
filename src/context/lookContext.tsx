import {createContext, useContext, type PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';
import {useAppSelector} from '../store';
import {darkTheme, lightTheme, type Colors} from '../theme/theme';

const LookContext = createContext(lightTheme);

export function LookProvider({children}: PropsWithChildren) {
  const choice = useAppSelector(state => state.preferences.theme);
  const system = useColorScheme();
  const dark = (choice === 'system' ? system : choice) === 'dark';
  return (
    <LookContext value={dark ? darkTheme : lightTheme}>{children}</LookContext>
  );
}

export const useLook = () => useContext(LookContext);

/** Makes a hook of a coloured style sheet, which is built once for each theme. */
export function themedStyles<Sheet>(build: (colors: Colors) => Sheet) {
  const sheets = new Map<Colors, Sheet>();
  return function useStyles() {
    const {colors} = useLook();
    const sheet = sheets.get(colors) ?? build(colors);
    sheets.set(colors, sheet);
    return sheet;
  };
}
