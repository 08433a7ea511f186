import { vars } from 'nativewind';
import { createContext, type ReactNode, useContext } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { useSettings } from '@/core/services-context';
import { palettes } from './palette';

const channels = (hex: string) =>
  [1, 3, 5].map((at) => Number.parseInt(hex.slice(at, at + 2), 16)).join(' ');

const variablesOf = (palette: Record<string, string>) =>
  vars(
    Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, channels(hex)])),
  );

const variables = { light: variablesOf(palettes.light), dark: variablesOf(palettes.dark) };
const SchemeContext = createContext<keyof typeof palettes>('light');

export const useScheme = () => useContext(SchemeContext);
/** For what a class cannot colour: icons, charts, native controls. */
export const useColors = () => palettes[useScheme()];

export function ThemeProvider({ children }: { children: ReactNode }) {
  const chosen = useSettings((settings) => settings.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? system : chosen;
  return (
    <SchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View className="flex-1" style={variables[scheme]}>
        <View className="flex-1 overflow-hidden bg-page">{children}</View>
      </View>
    </SchemeContext>
  );
}
