import { StyleSheet, useColorScheme } from 'react-native';
import { darkTheme, lightTheme, type Theme, type Tone } from './palettes';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

export type TextColor = 'ink' | 'muted' | 'onSolid' | Tone;

export function useTextColor(color: TextColor): string {
  const { colors, tones } = useTheme();
  return color === 'ink' || color === 'muted' || color === 'onSolid' ? colors[color] : tones[color].text;
}

/** Makes a hook for a style sheet that depends on the theme. Each theme's sheet is built once, on first use. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new Map<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
